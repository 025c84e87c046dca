import {useNavigation} from '@react-navigation/native';
import CarIcon from 'lucide-react-native/icons/car';
import {View} from 'react-native';

import type {PastDrive} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import {formatDay, formatTime} from '@/domain/formatTime';
import {formatDistance} from '@/domain/formatUnits';
import {formatDriveDuration, formatDriveTitle} from '@/domain/pastDrive';

export default function DriveList({drives}: {drives: PastDrive[]}) {
  const navigation = useNavigation();
  const days = drives.map(drive => formatDay(drive.startedAt));
  return drives.map((drive, index) => (
    <View key={drive.startedAt}>
      {days[index] !== days[index - 1] && (
        <Text role="heading" variant="caption" className="mt-3 font-semibold">
          {days[index]}
        </Text>
      )}
      <ListRow
        icon={CarIcon}
        title={formatDriveTitle(drive)}
        subtitle={[
          formatTime(drive.startedAt),
          formatDistance(drive.distanceM),
          formatDriveDuration(drive),
        ].join(' · ')}
        onPress={() => navigation.navigate('PastDrive', {drive})}
      />
    </View>
  ));
}
