import ClockIcon from 'lucide-react-native/icons/clock';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import WindIcon from 'lucide-react-native/icons/wind';
import {View} from 'react-native';

import type {StormFeature} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import {formatAge, formatDayAndTime} from '@/domain/formatTime';
import {formatSpeed} from '@/domain/formatUnits';
import {formatStormMotion, formatStormName} from '@/domain/storms';
import Sheet from '@/modals/Sheet';

interface Props {
  storm: StormFeature;
  onClose(): void;
}

export default function StormDetailsSheet({storm, onClose}: Props) {
  const motion = formatStormMotion(storm);
  const [center] = storm.track;
  return (
    <Sheet title={formatStormName(storm)} onClose={onClose}>
      <Text>
        {storm.kind === 'cone'
          ? describeCone(storm)
          : storm.instruction || storm.advice}
      </Text>
      <View>
        {storm.kind === 'warning' && (
          <ListRow
            icon={ClockIcon}
            title={`Ends: ${formatDayAndTime(storm.expires)}`}
            subtitle={`Start: ${formatDayAndTime(storm.startsAt)}`}
          />
        )}
        {motion && center && (
          <ListRow
            icon={NavigationIcon}
            title={motion}
            subtitle={`Reported ${formatAge(center.at)}`}
          />
        )}
        {storm.maxWindMps !== undefined && (
          <ListRow
            icon={WindIcon}
            title={`Winds of ${formatSpeed(storm.maxWindMps)}`}
            subtitle="Sustained, with stronger gusts"
          />
        )}
      </View>
      <Text variant="footnote">Source: {storm.issuedBy}</Text>
    </Sheet>
  );
}

function describeCone({geometry}: StormFeature): string {
  return geometry.coordinates.length > 0
    ? "The cone shows where the storm's center will probably go. Dangerous wind, rain and surge arrive hours earlier and reach far beyond it."
    : 'No forecast cone is available for this storm. It can still bring dangerous wind and rain.';
}
