import {useAtomValue} from 'jotai';

import {
  crashCheckInAtom,
  incomingSosEventsAtom,
  seenAlertKeysAtom,
} from '@/atoms/sos';
import {getAlertKey, isResponding} from '@/domain/sos';
import {useSession} from '@/runtime/SessionProvider';

import CrashPrompt from './CrashPrompt';
import IncomingSosAlert from './IncomingSosAlert';

export default function EmergencyOverlays() {
  const {userId} = useSession();
  const crashCheckIn = useAtomValue(crashCheckInAtom);
  const seenKeys = useAtomValue(seenAlertKeysAtom);
  const event = useAtomValue(incomingSosEventsAtom).find(
    incoming =>
      !seenKeys.includes(getAlertKey(incoming)) &&
      !isResponding(incoming, userId),
  );
  if (crashCheckIn) {
    return <CrashPrompt checkIn={crashCheckIn} />;
  }
  return event && <IncomingSosAlert key={getAlertKey(event)} event={event} />;
}
