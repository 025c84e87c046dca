import {useMutation} from '@tanstack/react-query';

import {buildMessagePhotoPath} from '@/api/chat';
import {createImageRequest} from '@/api/remoteImage';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast, showToast} from '@/utils/toast';

export function useSavePhoto(messageId: string) {
  const session = useSession();
  return useMutation({
    mutationFn: () =>
      session.services.photos.saveToGallery(
        createImageRequest(session, buildMessagePhotoPath(messageId, 'full')),
      ),
    onSuccess: () => showToast('Saved to your photos'),
    onError: showErrorToast,
  });
}
