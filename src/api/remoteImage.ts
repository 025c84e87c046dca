import type {Session} from '@/runtime/Session';
import type {RemoteImage} from '@/services/photos';

/** Returns an `Image` source for a path on our server, all of which need the token. */
export function resolveImage(session: Session, path: string): RemoteImage {
  return {
    uri: session.services.apiUrl + path,
    headers: {Authorization: `Bearer ${session.getToken()}`},
  };
}
