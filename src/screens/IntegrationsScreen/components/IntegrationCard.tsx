import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import Card from '@/components/Card';
import Icon from '@/components/Icon';
import ListRow, {type ListRowProps} from '@/components/ListRow';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';

interface Props extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  description: string;
  onPress(): void;
}

export default function IntegrationCard({
  description,
  onPress,
  ...rowProps
}: Props) {
  return (
    <Touchable onPress={onPress}>
      <Card className="gap-1 pt-2">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ListRow {...rowProps} />
          </View>
          <Icon icon={ChevronRightIcon} color="muted" />
        </View>
        <Text className="text-sm">{description}</Text>
      </Card>
    </Touchable>
  );
}
