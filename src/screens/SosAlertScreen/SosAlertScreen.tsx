import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import SirenIcon from 'lucide-react-native/icons/siren';

import {hasErrorCode} from '@/api/ApiError';
import {createSosEventQuery} from '@/api/sos';
import {incomingSosEventsAtom} from '@/atoms/sos';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {formatAge} from '@/domain/formatTime';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';
import SosScreen from '@/screens/SosScreen';

import OpenAlert from './sections/OpenAlert';

// Twice per ping of the sender. Polling also works while the socket cannot connect.
const REFETCH_INTERVAL_MS = 5000;

export default function SosAlertScreen({route}: StackScreenProps<'SosAlert'>) {
  const {sosId} = route.params;
  const session = useSession();
  const incomingEvents = useAtomValue(incomingSosEventsAtom);
  const query = useQuery({
    ...createSosEventQuery(session, sosId),
    refetchInterval: ({state}) => !state.data?.endedAt && REFETCH_INTERVAL_MS,
  });
  const event = query.data ?? incomingEvents.find(({id}) => id === sosId);

  if (hasErrorCode(query.error, 'sos_not_found')) {
    return (
      <Screen title="SOS">
        <EmptyState
          icon={SirenIcon}
          title="This SOS is no longer available"
          message="It may be old, or you may no longer be a contact. Call them if you're worried."
        />
      </Screen>
    );
  }
  if (event?.userId === session.userId) {
    return <SosScreen />;
  }
  if (event && !event.endedAt) {
    return <OpenAlert event={event} isStale={query.isError} />;
  }
  return (
    <Screen title="SOS">
      <QueryView query={query}>
        {({displayName, endedAt}) =>
          endedAt && (
            <EmptyState
              icon={CircleCheckIcon}
              title="This SOS has ended"
              message={`${displayName} ended it ${formatAge(endedAt)}. Call them if you want to be sure.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
