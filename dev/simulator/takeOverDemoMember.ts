import type {FakeGeolocation} from '../fakes/location';
import type {BrowserTokenStore} from '../preview/services/storage';

/**
 * While this phone is signed in as a demo member, an open socket stops the dev server from moving
 * that member. A phone without a position starts where the member was.
 */
export function takeOverDemoMember(
  tokenStore: BrowserTokenStore,
  geolocation: FakeGeolocation,
) {
  let socket: WebSocket | undefined;

  function replaceSocket(token: string | null) {
    socket?.close();
    if (token) {
      socket = new WebSocket(`/dev/demo/control?token=${token}`);
      socket.onmessage = event =>
        geolocation.setPosition(geolocation.position ?? JSON.parse(event.data));
    }
  }

  replaceSocket(tokenStore.token);
  tokenStore.changes.subscribe(replaceSocket);
}
