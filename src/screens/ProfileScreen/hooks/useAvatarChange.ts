import {useMutation} from '@tanstack/react-query';

import {refetchResource} from '@/api/queryCache';
import type {Session} from '@/runtime/Session';
import {useSession} from '@/runtime/SessionProvider';
import type {PhotoSource} from '@/services/photos';

export type AvatarAction = PhotoSource | 'remove';

export function useAvatarChange() {
  const session = useSession();
  return useMutation({
    mutationFn: (action: AvatarAction) =>
      action === 'remove'
        ? session.api.delete('/me/avatar')
        : uploadAvatar(session, action),
    onSuccess: () => refetchResource(session.queryClient, 'currentUser'),
  });
}

async function uploadAvatar(
  {api, services: {photos}}: Session,
  source: PhotoSource,
): Promise<void> {
  const photo = await photos.pickPhoto(source);
  if (!photo) {
    return;
  }
  try {
    const body = await photos.createUploadForm('photo', photo);
    await api.put('/me/avatar', {body});
  } finally {
    await photos.deleteCopy(photo);
  }
}
