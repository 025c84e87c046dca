import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import FlagIcon from 'lucide-react-native/icons/flag';
import {View} from 'react-native';

import ListRow from '@/components/ListRow';
import TrackMap from '@/components/map/TrackMap';
import Screen from '@/components/Screen';
import StatisticsRow from '@/components/StatisticsRow';
import {formatDayAndTime, formatTime} from '@/domain/formatTime';
import {formatDistance, formatSpeed} from '@/domain/formatUnits';
import {formatDriveDuration} from '@/domain/pastDrive';
import {decodePolyline} from '@/domain/polyline';
import type {StackScreenProps} from '@/navigation/types';

export default function PastDriveScreen({
  route,
}: StackScreenProps<'PastDrive'>) {
  const {drive} = route.params;
  return (
    <Screen title={formatDayAndTime(drive.startedAt)} contentClassName="pt-0">
      <View className="-mx-5 min-h-56 grow">
        <TrackMap segments={[decodePolyline(drive.polyline)]} />
      </View>
      <StatisticsRow
        values={{
          Distance: formatDistance(drive.distanceM),
          Time: formatDriveDuration(drive),
          'Top speed': formatSpeed(drive.topSpeedMps),
        }}
      />
      <View>
        <ListRow
          icon={CircleDotIcon}
          title={drive.startName ?? 'Start'}
          subtitle={formatTime(drive.startedAt)}
        />
        <ListRow
          icon={FlagIcon}
          title={drive.endName ?? 'Finish'}
          subtitle={formatTime(drive.endedAt)}
        />
      </View>
    </Screen>
  );
}
