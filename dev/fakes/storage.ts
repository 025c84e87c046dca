import type {
  KeyValueStore,
  StorageService,
  TokenStore,
} from '@/services/storage';

export class FakeStorage implements StorageService, KeyValueStore {
  isLocked = false;
  private values = new Map<string, string>();

  async open() {
    if (this.isLocked) {
      throw new Error('the keychain is locked');
    }
    return this;
  }

  getString(key: string) {
    return this.values.get(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }

  set(key: string, value: string) {
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }
}

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
