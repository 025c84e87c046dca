import {useAtomValue} from 'jotai';

import {isPausedAtom} from '@/atoms/location';
import {setPaused} from '@/background/location/pause';
import {useSession} from '@/runtime/SessionProvider';

export function usePause() {
  const session = useSession();
  const isPaused = useAtomValue(isPausedAtom);
  return {isPaused, togglePause: () => setPaused(session, !isPaused)};
}
