import axios, {type AxiosAdapter, AxiosError} from 'axios';

import type {SocketService} from '@/services/network';

import type {FakeNetwork} from '../../fakes/network';

const ABNORMAL_CLOSURE = 1006;

/** While `network` is offline, requests fail and responses in flight are lost. */
export function createHttpAdapter(network: FakeNetwork): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');
  return async config => {
    const assertOnline = () => {
      if (!network.isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
    };
    assertOnline();
    return sendRequest(config).finally(assertOnline);
  };
}

/** Sockets close when `network` goes offline, and handshakes fail until it returns. */
export function createSocketService(network: FakeNetwork): SocketService {
  return {
    // The proxy supplies the token from the cookie that BrowserTokenStore maintains.
    connect(url, _token, listener) {
      if (!network.isOnline) {
        const timer = setTimeout(() => listener.onClose(ABNORMAL_CLOSURE));
        return {send: () => {}, close: () => clearTimeout(timer)};
      }
      const socket = new WebSocket(url);
      const unsubscribe = network.subscribe(isOnline => {
        if (!isOnline) {
          socket.close();
        }
      });
      socket.onopen = () => listener.onOpen();
      socket.onmessage = event => listener.onMessage(event.data);
      socket.onclose = event => {
        unsubscribe();
        listener.onClose(event.code);
      };
      return socket;
    },
  };
}
