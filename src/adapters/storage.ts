import {randomBytes} from '@noble/hashes/utils';
import {fromByteArray} from 'base64-js';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createMMKV} from 'react-native-mmkv';

import type {StorageService, TokenStore} from '@/services/storage';

import NativePorchlight from '../../specs/NativePorchlight';

const TOKEN_SERVICE = 'app.porchlight.token';
const ENCRYPTION_KEY_SERVICE = 'app.porchlight.storageKey';
// In base64 these fill the 32 bytes that MMKV accepts as an AES-256 key.
const RANDOM_BYTE_COUNT = 24;

export const storage: StorageService = {
  async open() {
    // A locked keychain rejects, so a new key never replaces an existing one.
    const encryptionKey =
      (await readSecret(ENCRYPTION_KEY_SERVICE)) ??
      (await createEncryptionKey());
    return createMMKV({
      id: 'porchlight',
      path: `${NativePorchlight.getDataDirectory()}/storage`,
      encryptionKey,
      encryptionType: 'AES-256',
      // The default discards the whole file after an interrupted write, the outbox included.
      recoveryStrategy: 'recover-on-error',
    });
  },
};

export const tokenStore: TokenStore = {
  readToken: () => readSecret(TOKEN_SERVICE),
  writeToken: token => writeSecret(TOKEN_SERVICE, token),

  async deleteToken() {
    await resetGenericPassword({service: TOKEN_SERVICE});
  },
};

async function createEncryptionKey(): Promise<string> {
  const encryptionKey = fromByteArray(randomBytes(RANDOM_BYTE_COUNT));
  await writeSecret(ENCRYPTION_KEY_SERVICE, encryptionKey);
  return encryptionKey;
}

async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({service});
  return credentials ? credentials.password : null;
}

// Pings and an SOS must also leave a locked phone, so reading needs no unlock or biometrics.
async function writeSecret(service: string, secret: string): Promise<void> {
  await setGenericPassword('porchlight', secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}
