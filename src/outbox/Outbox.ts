import type {Session} from '@/runtime/Session';

import type {PersistedQueue} from './PersistedQueue';
import {QueueWorker} from './QueueWorker';
import type {QueueDefinition} from './types';

/** The session's queues. They drain in parallel, so an SOS never waits for a photo upload. */
export class Outbox {
  private workers = new Map<string, QueueWorker<unknown>>();
  private isRunning = false;

  constructor(private getSession: () => Session) {}

  getQueue<Payload>(
    definition: QueueDefinition<Payload>,
  ): PersistedQueue<Payload> {
    const worker =
      this.workers.get(definition.name) ?? this.addWorker(definition);
    return worker.queue as PersistedQueue<Payload>;
  }

  /** Returns the number of pending and failed items, by queue name. */
  countUnsentItems(): Record<string, number> {
    return Object.fromEntries(
      [...this.workers].map(([name, {queue}]) => [
        name,
        queue.getItems().length,
      ]),
    );
  }

  start(definitions: QueueDefinition<unknown>[]): void {
    definitions.forEach(definition => this.getQueue(definition));
    this.isRunning = true;
    this.flush();
  }

  flush(): void {
    this.workers.forEach(worker => worker.flush());
  }

  stop(): void {
    this.isRunning = false;
    this.workers.forEach(worker => worker.cancelRetry());
  }

  private addWorker(
    definition: QueueDefinition<unknown>,
  ): QueueWorker<unknown> {
    const {name, waitsFor = []} = definition;
    const canSend = () =>
      this.isRunning &&
      !waitsFor.some(other => this.workers.get(other)?.hasPendingItems);
    const worker = new QueueWorker(definition, this.getSession(), canSend);
    worker.queue.changes.subscribe(() => {
      if (!worker.hasPendingItems) {
        this.workers.forEach(waiting => void waiting.sendPendingItems());
      }
    });
    this.workers.set(name, worker);
    return worker;
  }
}
