import {type Credentials, REQUEST_TIMEOUT_MS} from '@/api/client';
import type {ClientFrame, ServerFrame} from '@/api/generated';
import type {SocketConnection} from '@/services/network';
import type {Services} from '@/services/Services';
import {computeBackoffMs} from '@/utils/backoff';
import {Emitter, type Unsubscribe} from '@/utils/Emitter';

const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const SESSION_REVOKED_CODE = 4401;

type FrameOf<Type> = Extract<ServerFrame, {type: Type}>;

/** The session's WebSocket. Android never times out a read, so a heartbeat detects a dead one. */
export class RealtimeClient {
  readonly connections = new Emitter();
  readonly disconnections = new Emitter();
  private frames = new Emitter<ServerFrame>();
  private state: 'stopped' | 'waiting' | 'connecting' | 'open' = 'stopped';
  private socket: SocketConnection | null = null;
  private retryCount = 0;
  /** The next step: a reconnection, a heartbeat, or the timeout of either. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private services: Services,
    private credentials: Credentials,
  ) {}

  get isConnected(): boolean {
    return this.state === 'open';
  }

  subscribe<Type extends ServerFrame['type']>(
    type: Type,
    listener: (frame: FrameOf<Type>) => void,
  ): Unsubscribe {
    return this.frames.subscribe(frame => {
      if (frame.type === type) {
        listener(frame as FrameOf<Type>);
      }
    });
  }

  /** Returns false, and sends nothing, while disconnected. */
  send(frame: ClientFrame): boolean {
    if (!this.isConnected) {
      return false;
    }
    this.socket?.send(JSON.stringify(frame));
    return true;
  }

  start(): void {
    this.state = 'connecting';
    this.setTimer(() => this.scheduleReconnection(), REQUEST_TIMEOUT_MS);
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/ws`;
    // A replaced socket can still deliver events, which are ignored.
    const socket = this.services.socket.connect(
      url,
      this.credentials.getToken(),
      {
        onOpen: () => this.socket === socket && this.handleOpen(),
        onMessage: text => this.socket === socket && this.handleMessage(text),
        onClose: code => this.socket === socket && this.handleClose(code),
      },
    );
    this.socket = socket;
  }

  /** Reconnects without the backoff, or tests an open socket after a change of network. */
  checkConnection(): void {
    if (this.state === 'waiting') {
      this.start();
    } else if (this.state === 'open') {
      this.sendHeartbeat();
    }
  }

  stop(): void {
    const {socket, isConnected} = this;
    clearTimeout(this.timer);
    this.state = 'stopped';
    this.socket = null;
    socket?.close();
    if (isConnected) {
      this.disconnections.emit();
    }
  }

  private handleOpen(): void {
    this.state = 'open';
    this.retryCount = 0;
    this.scheduleHeartbeat();
    this.connections.emit();
  }

  private handleMessage(text: string): void {
    const frame: ServerFrame = JSON.parse(text);
    if (frame.type === 'heartbeat') {
      this.scheduleHeartbeat();
    }
    this.frames.emit(frame);
  }

  private handleClose(code: number): void {
    this.scheduleReconnection();
    if (code === SESSION_REVOKED_CODE) {
      this.credentials.onRejected();
    }
  }

  private scheduleHeartbeat(): void {
    this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  private sendHeartbeat(): void {
    this.setTimer(() => this.scheduleReconnection(), REQUEST_TIMEOUT_MS);
    this.send({type: 'heartbeat'});
  }

  private scheduleReconnection(): void {
    this.stop();
    this.state = 'waiting';
    this.setTimer(
      () => this.start(),
      computeBackoffMs(this.retryCount++, MAX_RECONNECT_DELAY_MS),
    );
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
