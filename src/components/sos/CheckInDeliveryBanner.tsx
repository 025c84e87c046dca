import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';

import {CHECK_IN_QUEUE} from '@/background/sos/checkInActions';
import Banner from '@/components/Banner';
import type {PendingCheckIn} from '@/domain/checkIn';
import {useNow} from '@/hooks/useNow';
import {useOutboxItems} from '@/hooks/useOutboxItems';

// A request that is merely in flight shows nothing.
export const MAX_NORMAL_DELAY_MS = 2000;

/** Says when the server's deadline differs from the one on this phone. */
export default function CheckInDeliveryBanner({
  checkIn,
}: {
  checkIn: PendingCheckIn;
}) {
  const now = useNow(1000);
  const item = useOutboxItems(CHECK_IN_QUEUE).find(
    ({payload}) => payload.id === checkIn.id,
  );
  if (item?.failure) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        message={`This time wasn't saved. ${item.failure.message}`}
      />
    );
  }
  if (!item || now - item.enqueuedAtMs < MAX_NORMAL_DELAY_MS) {
    return null;
  }
  return (
    <Banner
      tone="moderate"
      icon={CloudOffIcon}
      message={
        item.payload.action === 'create'
          ? "No connection yet. Until there is one, your contacts can't be alerted."
          : 'No connection. Until there is one, the earlier time still counts.'
      }
    />
  );
}
