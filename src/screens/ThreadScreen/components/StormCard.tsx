import TornadoIcon from 'lucide-react-native/icons/tornado';
import {View} from 'react-native';

import type {StormAttachment} from '@/api/generated';
import Icon from '@/components/Icon';
import Text from '@/components/Text';

export default function StormCard({storm}: {storm: StormAttachment}) {
  return (
    <View className="gap-1 bg-danger-tint px-3.5 py-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={TornadoIcon} color="danger" />
        <Text variant="label" className="flex-1 text-danger">
          {storm.name}
        </Text>
      </View>
      <Text className="text-sm">{storm.summary}</Text>
      <Text className="font-semibold text-sm text-primary">See the latest</Text>
    </View>
  );
}
