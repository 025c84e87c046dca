import RadarIcon from 'lucide-react-native/icons/radar';
import {View} from 'react-native';

import FittedMap from '@/components/map/FittedMap';
import IconMarker from '@/components/map/IconMarker';
import {formatDayAndTime} from '@/domain/formatTime';
import {type DeviceTrack, listPlaces} from '@/domain/trackers/sample';
import {useColors} from '@/hooks/useColors';
import {useServices} from '@/services/ServicesProvider';

const MAX_MARKER_COUNT = 50;

export default function SightingMap({track}: {track: DeviceTrack}) {
  const {Polyline} = useServices().map;
  const colors = useColors();
  const places = listPlaces(track.samples).slice(-MAX_MARKER_COUNT);
  return (
    <View className="h-64 overflow-hidden rounded-xl">
      <FittedMap accessibilityLabel="Map of sightings" points={places}>
        <Polyline
          points={track.samples}
          color={colors.danger}
          width={3}
          isDashed
        />
        {places.map(place => (
          <IconMarker
            key={place.atMs}
            position={place}
            icon={RadarIcon}
            size={32}
            backgroundColor={colors.sos}
            accessibilityLabel={`Seen ${formatDayAndTime(place.atMs)}`}
          />
        ))}
      </FittedMap>
    </View>
  );
}
