import {type ImageSourcePropType, Platform} from 'react-native';

import type {Session} from '@/runtime/Session';
import type {RemoteImage} from '@/services/photos';

/** Every image on our server needs the token. */
export function createImageRequest(
  session: Session,
  path: string,
): RemoteImage {
  return {
    uri: session.services.apiUrl + path,
    headers: {Authorization: `Bearer ${session.getToken()}`},
  };
}

/** Returns an `Image` source for a path on our server. */
export function resolveImage(
  session: Session,
  path: string,
): ImageSourcePropType {
  const request = createImageRequest(session, path);
  // React Native 0.86 on Android sends the headers only if the source is an array.
  return Platform.OS === 'android' ? [request] : request;
}
