import type {Session} from '@/runtime/Session';

/** One kind of write that must survive a dead network and a restart. */
export interface QueueDefinition<Payload> {
  /** Part of the storage key, so it cannot change after a release. */
  name: string;
  /** Must be idempotent. A retryable ApiError keeps the items queued; any other error fails them. */
  send(payloads: Payload[], session: Session): Promise<unknown>;
  /** The most payloads that one `send` takes. Defaults to 1. */
  batchSize?: number;
  isNewestFirst?: boolean;
  /** Beyond this many items the oldest are dropped. */
  maxLength?: number;
  maxRetryDelayMs?: number;
  /** Names of the queues whose pending items go first. */
  waitsFor?: string[];
  /** Drops refused items instead of keeping them for the user to see. */
  discardsFailures?: boolean;
}

export interface OutboxItem<Payload> {
  sequence: number;
  payload: Payload;
  enqueuedAtMs: number;
  /** True once a request has started, after which the server may have the item. */
  wasAttempted: boolean;
  /** Set when the server refused the item. */
  failure: {code: string; message: string} | null;
}
