import {toApiError} from '@/api/ApiError';
import type {Session} from '@/runtime/Session';
import {computeBackoffMs} from '@/utils/backoff';

import {PersistedQueue} from './PersistedQueue';
import type {OutboxItem, QueueDefinition} from './types';

/** Sends the items of one queue, one request at a time. */
export class QueueWorker<Payload> {
  readonly queue: PersistedQueue<Payload>;
  private isSending = false;
  private wasFlushedWhileSending = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private definition: QueueDefinition<Payload>,
    private session: Session,
    private canSend: () => boolean,
  ) {
    const {name, maxLength} = definition;
    this.queue = new PersistedQueue(session.storage, name, maxLength);
    this.queue.additions.subscribe(() => this.flush());
  }

  get hasPendingItems(): boolean {
    return this.queue.getItems().some(item => !item.failure);
  }

  /** Sends now, without waiting for the backoff. */
  flush(): void {
    this.cancelRetry();
    this.wasFlushedWhileSending = this.isSending;
    void this.sendPendingItems();
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  async sendPendingItems(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    while (!this.retryTimer && this.hasPendingItems && this.canSend()) {
      this.wasFlushedWhileSending = false;
      await this.sendBatch(this.selectBatch());
    }
    this.isSending = false;
  }

  private selectBatch(): OutboxItem<Payload>[] {
    const {batchSize = 1, isNewestFirst} = this.definition;
    const pendingItems = this.queue.getItems().filter(item => !item.failure);
    return isNewestFirst
      ? pendingItems.slice(-batchSize).reverse()
      : pendingItems.slice(0, batchSize);
  }

  private async sendBatch(batch: OutboxItem<Payload>[]): Promise<void> {
    const sequences = new Set(batch.map(item => item.sequence));
    const isInBatch = (item: OutboxItem<Payload>) =>
      sequences.has(item.sequence);
    try {
      this.queue.updateItems(isInBatch, {wasAttempted: true});
      const payloads = batch.map(item => item.payload);
      await this.definition.send(payloads, this.session);
      this.retryCount = 0;
      this.queue.removeItems(isInBatch);
    } catch (error) {
      const {isRetryable, code, message} = toApiError(error);
      if (isRetryable) {
        this.scheduleRetry();
      } else if (this.definition.discardsFailures) {
        this.queue.removeItems(isInBatch);
      } else {
        this.queue.updateItems(isInBatch, {failure: {code, message}});
      }
    }
  }

  private scheduleRetry(): void {
    // The network may have returned while the failed request was in flight.
    if (this.wasFlushedWhileSending) {
      return;
    }
    this.retryTimer = setTimeout(
      () => this.flush(),
      computeBackoffMs(this.retryCount++, this.definition.maxRetryDelayMs),
    );
  }
}
