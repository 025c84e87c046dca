import {useQuery} from '@tanstack/react-query';
import CarIcon from 'lucide-react-native/icons/car';
import SquareParkingIcon from 'lucide-react-native/icons/square-parking';
import {View} from 'react-native';

import type {Coordinate} from '@/api/generated';
import {createPlaceNameQuery} from '@/api/geocoding';
import ListRow from '@/components/ListRow';
import FittedMap from '@/components/map/FittedMap';
import IconMarker from '@/components/map/IconMarker';
import {useSession} from '@/runtime/SessionProvider';

export default function ParkedLocation({position}: {position: Coordinate}) {
  const address = useQuery(createPlaceNameQuery(useSession(), position)).data
    ?.name;
  return (
    <>
      <View className="mb-3 min-h-40 grow overflow-hidden rounded-xl border border-border">
        <FittedMap
          accessibilityLabel="Map of where your car is parked"
          points={[position]}>
          <IconMarker
            icon={CarIcon}
            position={position}
            accessibilityLabel="Your car"
          />
        </FittedMap>
      </View>
      <ListRow
        icon={SquareParkingIcon}
        title="Parked"
        subtitle={address ?? undefined}
      />
    </>
  );
}
