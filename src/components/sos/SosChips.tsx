import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import SirenIcon from 'lucide-react-native/icons/siren';
import TimerIcon from 'lucide-react-native/icons/timer';

import {incomingSosEventsAtom, safetyTimerAtom} from '@/atoms/sos';
import Icon from '@/components/Icon';
import MapChip from '@/components/map/MapChip';
import {truncateName} from '@/domain/formatText';
import {formatTime} from '@/domain/formatTime';

/** The Map's way back to each incoming SOS and to a running safety timer. */
export default function SosChips() {
  const navigation = useNavigation();
  const events = useAtomValue(incomingSosEventsAtom);
  const timer = useAtomValue(safetyTimerAtom);
  return (
    <>
      {events.map(event => (
        <MapChip
          key={event.id}
          label={`${truncateName(event.displayName)}'s SOS`}
          leading={<Icon icon={SirenIcon} color="danger" size={18} />}
          onPress={() => navigation.navigate('SosAlert', {sosId: event.id})}
        />
      ))}
      {timer && (
        <MapChip
          label={`Check in by ${formatTime(timer.deadlineMs)}`}
          leading={<Icon icon={TimerIcon} color="primary" size={18} />}
          onPress={() => navigation.navigate('SafetyTimer')}
        />
      )}
    </>
  );
}
