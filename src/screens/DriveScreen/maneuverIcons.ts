import type {LucideIcon} from 'lucide-react-native';
import ArrowDownLeftIcon from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRightIcon from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeftIcon from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeftIcon from 'lucide-react-native/icons/corner-up-left';
import CornerUpRightIcon from 'lucide-react-native/icons/corner-up-right';
import FlagIcon from 'lucide-react-native/icons/flag';
import MergeIcon from 'lucide-react-native/icons/merge';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import UndoIcon from 'lucide-react-native/icons/undo-2';

import type {RouteManeuver} from '@/api/generated';

export const MANEUVER_ICONS: Record<RouteManeuver, LucideIcon> = {
  depart: NavigationIcon,
  straight: ArrowUpIcon,
  slight_left: ArrowUpLeftIcon,
  slight_right: ArrowUpRightIcon,
  left: CornerUpLeftIcon,
  right: CornerUpRightIcon,
  sharp_left: ArrowDownLeftIcon,
  sharp_right: ArrowDownRightIcon,
  keep_left: ArrowUpLeftIcon,
  keep_right: ArrowUpRightIcon,
  exit_left: ArrowUpLeftIcon,
  exit_right: ArrowUpRightIcon,
  merge: MergeIcon,
  u_turn: UndoIcon,
  roundabout: RotateCcwIcon,
  arrive: FlagIcon,
};
