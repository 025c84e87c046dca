import type {ClientFrame, ServerFrame} from '@/api/generated';
import type {SocketListener, SocketService} from '@/services/network';
import {Emitter} from '@/utils/Emitter';

import type {FakeNetwork} from '../fakes/network';

const ABNORMAL_CLOSURE_CODE = 1006;

/** The server's end of the WebSocket. It accepts connections while online and echoes heartbeats. */
export class FakeSocketServer implements SocketService {
  connectionCount = 0;
  isResponsive = true;
  /** Without heartbeats. */
  readonly receivedFrames: ClientFrame[] = [];
  readonly clientFrames = new Emitter<ClientFrame>();
  private client: SocketListener | null = null;

  constructor(private network: FakeNetwork) {
    network.subscribe(isOnline => isOnline || this.disconnect());
  }

  connect(_url: string, _token: string, client: SocketListener) {
    this.client = client;
    void Promise.resolve().then(() => {
      if (this.network.isOnline) {
        this.connectionCount++;
        client.onOpen();
      } else {
        this.disconnect();
      }
    });
    return {
      send: (text: string) => {
        void Promise.resolve().then(() => this.receiveFrame(JSON.parse(text)));
      },
      close: () => {
        this.client = null;
      },
    };
  }

  sendFrame(frame: ServerFrame) {
    this.client?.onMessage(JSON.stringify(frame));
  }

  disconnect(code = ABNORMAL_CLOSURE_CODE) {
    this.client?.onClose(code);
  }

  private receiveFrame(frame: ClientFrame) {
    if (frame.type !== 'heartbeat') {
      this.receivedFrames.push(frame);
      this.clientFrames.emit(frame);
    } else if (this.isResponsive) {
      this.sendFrame(frame);
    }
  }
}
