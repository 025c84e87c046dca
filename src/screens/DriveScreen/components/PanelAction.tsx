import type {LucideIcon} from 'lucide-react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export default function PanelAction({icon, label, onPress}: Props) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-14 flex-1 items-center justify-center gap-1 rounded-lg bg-fill px-0.5 py-2">
      <Icon icon={icon} color="primary" />
      <Text className="text-center font-semibold text-xs">{label}</Text>
    </Touchable>
  );
}
