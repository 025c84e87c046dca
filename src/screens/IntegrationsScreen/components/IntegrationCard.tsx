import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';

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
        <ListRow
          {...rowProps}
          trailing={<Icon icon={ChevronRightIcon} color="muted" />}
        />
        <Text className="text-sm">{description}</Text>
      </Card>
    </Touchable>
  );
}
