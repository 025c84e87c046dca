import {useMutation} from '@tanstack/react-query';

import {resolveMessagePhoto} from '@/api/chat';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast, showToast} from '@/utils/toast';

export function useSavePhoto(messageId: string) {
  const session = useSession();
  return useMutation({
    mutationFn: () =>
      session.services.photos.saveToGallery(
        resolveMessagePhoto(session, messageId, 'full'),
      ),
    onSuccess: () => showToast('Saved to your photos'),
    onError: showErrorToast,
  });
}
