import {observeQuery} from '@/api/queryCache';
import {createOwnScoreQuery, refetchScores} from '@/api/score';
import {createStormsQuery} from '@/api/storms';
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

/** Otherwise a score would read "Low" beside a new warning until its next poll. */
function refreshScoresOnStormChange(session: Session) {
  let previousStormIds = '';
  return observeQuery(
    session.queryClient,
    createStormsQuery(session),
    report => {
      const stormIds = report.features.map(storm => storm.id).join();
      if (stormIds !== previousStormIds) {
        previousStormIds = stormIds;
        refetchScores(session);
      }
    },
  );
}

export const scoreModule: BackgroundModule = {
  tasks: [refreshOwnScoreOnChange, refreshScoresOnStormChange],
};
