import type {UserStorage} from '@/runtime/UserStorage';
import {Emitter} from '@/utils/Emitter';

import type {OutboxItem} from './types';

type ItemFilter<Payload> = (item: OutboxItem<Payload>) => boolean;

/** A list that is saved on each change. Each item has its own key, so a long backlog stays cheap. */
export class PersistedQueue<Payload> {
  readonly changes = new Emitter();
  /** An item became ready to send. */
  readonly additions = new Emitter();
  private items: OutboxItem<Payload>[];
  private lastSequence: number;

  constructor(
    private storage: UserStorage,
    private name: string,
    private maxLength = Infinity,
  ) {
    this.items = storage
      .listKeys(`outbox/${name}/`)
      .flatMap(key => storage.readJson<OutboxItem<Payload>>(key) ?? [])
      .sort((a, b) => a.sequence - b.sequence);
    this.lastSequence = this.items.at(-1)?.sequence ?? 0;
  }

  /** Returns the pending and failed items, oldest first. */
  getItems = (): readonly OutboxItem<Payload>[] => this.items;

  enqueue(payload: Payload): void {
    const item = {
      sequence: ++this.lastSequence,
      payload,
      enqueuedAtMs: Date.now(),
      wasAttempted: false,
      failure: null,
    };
    this.storage.writeJson(this.getKey(item), item);
    const items = this.items.concat(item);
    items
      .splice(0, Math.max(0, items.length - this.maxLength))
      .forEach(dropped => this.storage.removeItem(this.getKey(dropped)));
    this.replaceItems(items);
    this.additions.emit();
  }

  removeItems(filter: ItemFilter<Payload>): void {
    this.items
      .filter(filter)
      .forEach(item => this.storage.removeItem(this.getKey(item)));
    this.replaceItems(this.items.filter(item => !filter(item)));
  }

  /** Queues failed items again. */
  retryItems(filter: ItemFilter<Payload>): void {
    this.updateItems(filter, {failure: null});
    this.additions.emit();
  }

  updateItems(
    filter: ItemFilter<Payload>,
    change: Partial<OutboxItem<Payload>>,
  ): void {
    const saveItem = (item: OutboxItem<Payload>) => {
      this.storage.writeJson(this.getKey(item), item);
      return item;
    };
    this.replaceItems(
      this.items.map(item =>
        filter(item) ? saveItem({...item, ...change}) : item,
      ),
    );
  }

  private replaceItems(items: OutboxItem<Payload>[]): void {
    this.items = items;
    this.changes.emit();
  }

  private getKey(item: OutboxItem<Payload>): string {
    return `outbox/${this.name}/${item.sequence}`;
  }
}
