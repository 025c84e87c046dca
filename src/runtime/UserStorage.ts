import type {KeyValueStore} from '@/services/storage';

/** One user's part of the phone's storage. */
export class UserStorage {
  private isClosed = false;
  private prefix: string;

  constructor(
    private store: KeyValueStore,
    userId: string,
  ) {
    this.prefix = `users/${userId}/`;
  }

  getItem(key: string): string | null {
    return this.store.getString(this.prefix + key) ?? null;
  }

  setItem(key: string, value: string): void {
    if (!this.isClosed) {
      this.store.set(this.prefix + key, value);
    }
  }

  removeItem(key: string): void {
    if (!this.isClosed) {
      this.store.remove(this.prefix + key);
    }
  }

  readJson<Value>(key: string): Value | undefined {
    const text = this.getItem(key);
    return text === null ? undefined : JSON.parse(text);
  }

  writeJson(key: string, value: unknown): void {
    this.setItem(key, JSON.stringify(value));
  }

  listKeys(keyPrefix = ''): string[] {
    return this.store
      .getAllKeys()
      .filter(key => key.startsWith(this.prefix + keyPrefix))
      .map(key => key.slice(this.prefix.length));
  }

  /** Works after `close` too. */
  clear(): void {
    this.listKeys().forEach(key => this.store.remove(this.prefix + key));
  }

  /** Ignores later writes, so that a request in flight cannot undo a sign-out. */
  close(): void {
    this.isClosed = true;
  }
}
