import type {
  KeyValueStore,
  StorageService,
  TokenStore,
} from '@/services/storage';
import {Emitter} from '@/utils/Emitter';

import {STORAGE_KEYS} from '../storageKeys';
import {setProxyToken} from './apiProxy';

const {appPrefix} = STORAGE_KEYS;

const keyValueStore: KeyValueStore = {
  getString: key => sessionStorage.getItem(appPrefix + key) ?? undefined,
  getAllKeys: () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(appPrefix))
      .map(key => key.slice(appPrefix.length)),
  set: (key, value) => sessionStorage.setItem(appPrefix + key, value),
  remove: key => sessionStorage.removeItem(appPrefix + key),
};

export const browserStorage: StorageService = {open: async () => keyValueStore};

export function clearAppStorage() {
  keyValueStore.getAllKeys().forEach(keyValueStore.remove);
}

export class BrowserTokenStore implements TokenStore {
  readonly changes = new Emitter<string | null>();

  constructor() {
    setProxyToken(this.token);
    this.changes.subscribe(setProxyToken);
  }

  get token() {
    return sessionStorage.getItem(STORAGE_KEYS.token);
  }

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    sessionStorage.setItem(STORAGE_KEYS.token, token);
    this.changes.emit(token);
  }

  async deleteToken() {
    sessionStorage.removeItem(STORAGE_KEYS.token);
    this.changes.emit(null);
  }
}
