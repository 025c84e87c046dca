import {useAtomValue} from 'jotai';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';

import type {SosEvent} from '@/api/generated';
import {unsentSosItemsAtom} from '@/atoms/sos';
import {acknowledgeSos} from '@/background/sos/sosActions';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import {truncateName} from '@/domain/formatText';
import {isActionQueued, isResponding} from '@/domain/sos';
import {useSession} from '@/runtime/SessionProvider';

export default function ResponseControl({event}: {event: SosEvent}) {
  const session = useSession();
  const unsentItems = useAtomValue(unsentSosItemsAtom);
  if (isResponding(event, session.userId)) {
    return (
      <Banner
        tone="low"
        icon={CircleCheckIcon}
        message={`We've told ${truncateName(event.displayName)} that you're responding.`}
      />
    );
  }
  const isQueued = isActionQueued(unsentItems, 'acknowledge', event);
  return (
    <Button
      label={isQueued ? 'Sending your answer' : "I'm responding"}
      isLoading={isQueued}
      onPress={() => acknowledgeSos(session, event.id)}
    />
  );
}
