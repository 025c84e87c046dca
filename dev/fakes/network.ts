import type {NetworkService} from '@/services/network';
import {Emitter} from '@/utils/Emitter';

export class FakeNetwork implements NetworkService {
  isOnline = true;
  private changes = new Emitter<boolean>();

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
