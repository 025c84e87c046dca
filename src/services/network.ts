import type {Unsubscribe} from '@/utils/Emitter';

export interface NetworkService {
  /** Reports the current state soon after subscribing, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also reports a failed handshake. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface SocketService {
  /** Opens a WebSocket with `token` as the Bearer header of its handshake. */
  connect(
    url: string,
    token: string,
    listener: SocketListener,
  ): SocketConnection;
}
