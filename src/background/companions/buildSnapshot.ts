import {createCircleQuery} from '@/api/circle';
import {createCircleMapQuery} from '@/api/circleMap';
import {createOwnScoreQuery} from '@/api/score';
import {isPausedAtom} from '@/atoms/location';
import {
  crashCheckInAtom,
  incomingSosEventsAtom,
  ownSosAtom,
  pendingCheckInsAtom,
} from '@/atoms/sos';
import type {PendingCheckIn} from '@/domain/checkIn';
import type {Session} from '@/runtime/Session';
import type {CompanionSnapshot, SnapshotRow} from '@/services/companion';

import {
  createMemberRow,
  createScoreRow,
  describeCheckIn,
  describeSosDelivery,
  NO_CIRCLE_ROW,
} from './snapshotText';
import {handledCommandIdsAtom} from './watchCommands';

export const SIGNED_OUT_SNAPSHOT: CompanionSnapshot = {
  userId: null,
  rows: [],
  sosStatus: null,
  checkIn: null,
  handledCommandIds: [],
};

/** The atoms that `buildSnapshot` depends on. */
export const SNAPSHOT_ATOMS = [
  handledCommandIdsAtom,
  incomingSosEventsAtom,
  isPausedAtom,
  ownSosAtom,
  pendingCheckInsAtom,
];

export function buildSnapshot(session: Session): CompanionSnapshot {
  const {queryClient, store, userId} = session;
  const score = queryClient.getQueryData(createOwnScoreQuery(session).queryKey);
  const ownSos = store.get(ownSosAtom);
  const checkIn = findMostUrgentCheckIn(session);
  return {
    userId,
    rows: [
      createScoreRow(score, store.get(isPausedAtom), Date.now()),
      ...buildMemberRows(session),
    ],
    sosStatus: ownSos && describeSosDelivery(ownSos),
    checkIn: checkIn
      ? {id: checkIn.id, prompt: describeCheckIn(checkIn)}
      : null,
    handledCommandIds: store.get(handledCommandIdsAtom),
  };
}

function buildMemberRows(session: Session): SnapshotRow[] {
  const {queryClient, store, userId} = session;
  const circle = queryClient.getQueryData(createCircleQuery(session).queryKey);
  if (circle === null) {
    return [NO_CIRCLE_ROW];
  }
  const mapMembers = queryClient.getQueryData(
    createCircleMapQuery(session).queryKey,
  );
  const sosEvents = store.get(incomingSosEventsAtom);
  return (circle?.members ?? [])
    .filter(member => member.userId !== userId)
    .map(member => createMemberRow(member, mapMembers, sosEvents, Date.now()));
}

function findMostUrgentCheckIn({store}: Session): PendingCheckIn | undefined {
  const [earliest] = [...store.get(pendingCheckInsAtom)].sort(
    (first, second) => first.deadlineMs - second.deadlineMs,
  );
  return store.get(crashCheckInAtom) ?? earliest;
}
