import {useAtomValue} from 'jotai';

import {isOnlineAtom} from '@/atoms/device';
import {latestFixAtom} from '@/atoms/location';
import {hasReachedNoOne, type OwnSos} from '@/domain/sos';

/** Claims live sharing only while a contact can actually get a position. */
export function useSharingStatus({event}: OwnSos): string {
  const isOnline = useAtomValue(isOnlineAtom);
  const fix = useAtomValue(latestFixAtom);
  if (!event) {
    return 'Not delivered yet';
  }
  if (hasReachedNoOne(event)) {
    return 'No one was alerted';
  }
  if (!isOnline) {
    return 'Sent, but now offline';
  }
  if (!event.recipients.some(({delivery}) => delivery === 'sent')) {
    return 'Alerting your contacts';
  }
  return fix ? 'Sharing your live location' : 'Sent without a location';
}
