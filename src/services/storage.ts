export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface StorageService {
  /** Rejects while the keychain, which holds the encryption key, is locked. */
  open(): Promise<KeyValueStore>;
}

export interface TokenStore {
  /** Resolves null if no token is stored. Rejects while the keychain is locked. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
