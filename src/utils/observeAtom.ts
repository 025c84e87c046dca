import type {Atom, createStore} from 'jotai';

import type {Unsubscribe} from './Emitter';

/** `useEffect` without React: runs `effect` now and on each change, after its previous cleanup. */
export function observeAtom<Value>(
  store: ReturnType<typeof createStore>,
  atom: Atom<Value>,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let cleanUp: Unsubscribe | void;
  const runEffect = () => {
    cleanUp?.();
    cleanUp = effect(store.get(atom));
  };
  const unsubscribe = store.sub(atom, runEffect);
  runEffect();
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
