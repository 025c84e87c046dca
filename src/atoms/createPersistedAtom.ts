import {atom, type SetStateAction} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import type {UserStorage} from '@/runtime/UserStorage';

export const storageAtom = atom<UserStorage | null>(null);

/** Returns an atom that is saved as JSON on each write, separately for each user. */
export function createPersistedAtom<Value>(key: string, initialValue: Value) {
  const storageKey = `atoms/${key}`;
  const valueAtom = atomWithDefault(
    get => get(storageAtom)?.readJson<Value>(storageKey) ?? initialValue,
  );
  return atom(
    get => get(valueAtom),
    (get, set, update: SetStateAction<Value>) => {
      set(valueAtom, update);
      get(storageAtom)?.writeJson(storageKey, get(valueAtom));
    },
  );
}
