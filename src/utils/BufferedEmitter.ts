import {Emitter, type Unsubscribe} from './Emitter';

/** Holds events while it has no listener, and hands them to the next one. */
export class BufferedEmitter<Event> {
  private emitter = new Emitter<Event>();
  private buffer: Event[] = [];

  subscribe = (listener: (event: Event) => void): Unsubscribe => {
    const unsubscribe = this.emitter.subscribe(listener);
    this.buffer.splice(0).forEach(event => listener(event));
    return unsubscribe;
  };

  emit = (event: Event): void => {
    if (this.emitter.listenerCount === 0) {
      this.buffer.push(event);
    }
    this.emitter.emit(event);
  };
}
