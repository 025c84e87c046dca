import NetInfo from '@react-native-community/netinfo';

import type {NetworkService, SocketService} from '@/services/network';

// The default reachability check polls a Google host.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkService = {
  // An unknown state counts as online, so that a queued SOS is tried.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};

const ABNORMAL_CLOSURE_CODE = 1006;

export const socket: SocketService = {
  connect(url, token, listener) {
    const webSocket = new WebSocket(url, null, {
      headers: {Authorization: `Bearer ${token}`},
    });
    webSocket.onopen = () => listener.onOpen();
    webSocket.onmessage = ({data}) => listener.onMessage(data);
    webSocket.onclose = ({code}) =>
      listener.onClose(code ?? ABNORMAL_CLOSURE_CODE);
    return webSocket;
  },
};
