import {createOwnScoreQuery} from '@/api/score';
import {approximatePositionAtom} from '@/atoms/approximatePosition';
import {isPausedAtom} from '@/atoms/location';
import type {BackgroundModule, Session} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

function refreshOwnScoreOnChange(session: Session) {
  const {queryKey} = createOwnScoreQuery(session);
  const refresh = () => void session.queryClient.invalidateQueries({queryKey});
  return combineSubscriptions(
    session.store.sub(approximatePositionAtom, refresh),
    session.store.sub(isPausedAtom, refresh),
  );
}

export const scoreModule: BackgroundModule = {
  tasks: [refreshOwnScoreOnChange],
};
