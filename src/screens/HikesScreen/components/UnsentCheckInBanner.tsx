import CloudOffIcon from 'lucide-react-native/icons/cloud-off';

import {CHECK_IN_QUEUE} from '@/background/sos/checkInActions';
import Banner from '@/components/Banner';
import {MAX_NORMAL_DELAY_MS} from '@/components/sos/CheckInDeliveryBanner';
import {useNow} from '@/hooks/useNow';
import {useOutboxItems} from '@/hooks/useOutboxItems';

export default function UnsentCheckInBanner() {
  const now = useNow(1000);
  const isUnsent = useOutboxItems(CHECK_IN_QUEUE).some(
    ({payload, enqueuedAtMs}) =>
      payload.action === 'confirm' && now - enqueuedAtMs >= MAX_NORMAL_DELAY_MS,
  );
  if (!isUnsent) {
    return null;
  }
  return (
    <Banner
      tone="moderate"
      icon={CloudOffIcon}
      message="Your check-in hasn't been sent. Get a connection before your return time, or your contacts may still be alerted."
    />
  );
}
