import {useMutation} from '@tanstack/react-query';

import type {Waypoint} from '@/api/generated';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast, showToast} from '@/utils/toast';

/** Sends a destination to the linked car, and shows the outcome as a toast. */
export function useSendToCar() {
  const {api} = useSession();
  return useMutation({
    mutationFn: ({name, lat, lng}: Waypoint) =>
      api.post('/car/destination', {body: {name, lat, lng}}),
    onSuccess: (_, {name}) => showToast(`Sent ${name} to your car`),
    onError: showErrorToast,
  });
}
