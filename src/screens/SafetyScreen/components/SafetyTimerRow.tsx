import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import TimerIcon from 'lucide-react-native/icons/timer';

import {safetyTimerAtom} from '@/atoms/sos';
import Badge from '@/components/Badge';
import ListRow from '@/components/ListRow';
import {formatTime} from '@/domain/formatTime';

export default function SafetyTimerRow() {
  const navigation = useNavigation();
  const timer = useAtomValue(safetyTimerAtom);
  return (
    <ListRow
      icon={TimerIcon}
      title="Safety timer"
      subtitle={
        timer
          ? `Check in by ${formatTime(timer.deadlineMs)}`
          : "Contacts hear if you don't check in"
      }
      trailing={timer && <Badge label="Running" />}
      onPress={() => navigation.navigate('SafetyTimer')}
    />
  );
}
