import {buildCallUrl} from '@/domain/emergencyLinks';
import {useServices} from '@/services/ServicesProvider';
import {showToast} from '@/utils/toast';

/** Returns a function that opens the dialer with a number as the user typed it. */
export function useDialer(): (phone: string) => void {
  const {linking} = useServices();
  return phone =>
    void linking
      .openUrl(buildCallUrl(phone))
      .catch(() =>
        showToast(`This device can't make calls. Dial ${phone} on a phone.`),
      );
}
