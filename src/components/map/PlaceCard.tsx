import {useQuery} from '@tanstack/react-query';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';

import type {PlaceAttachment} from '@/api/generated';
import {createScoreQuery} from '@/api/score';
import FittedMap from '@/components/map/FittedMap';
import IconMarker from '@/components/map/IconMarker';
import ResultBadge from '@/components/score/ResultBadge';
import Text from '@/components/Text';
import {LIGHT_COLORS} from '@/constants/theme';
import {useSession} from '@/runtime/SessionProvider';

interface Props {
  place: PlaceAttachment;
  /** Defaults to the present. */
  scoreTime?: Date;
}

export default function PlaceCard({place, scoreTime}: Props) {
  const {data: result} = useQuery(
    createScoreQuery(useSession(), place, scoreTime),
  );
  return (
    <>
      <View aria-hidden className="pointer-events-none h-32">
        <FittedMap
          accessibilityLabel="Map"
          points={[place]}
          isInteractive={false}>
          <IconMarker
            position={place}
            icon={MapPinIcon}
            backgroundColor={LIGHT_COLORS.primary}
            accessibilityLabel={place.name}
          />
        </FittedMap>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 px-3.5 py-2.5">
        <View className="shrink">
          <Text variant="label">{place.name}</Text>
          {place.address ? (
            <Text variant="caption">{place.address}</Text>
          ) : null}
        </View>
        {result && <ResultBadge result={result} />}
      </View>
    </>
  );
}
