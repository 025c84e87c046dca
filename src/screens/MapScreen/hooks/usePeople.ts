import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {createCircleMapQuery} from '@/api/circleMap';
import type {MapMember} from '@/api/generated';
import {isOnlineAtom} from '@/atoms/device';
import {isPausedAtom, latestFixAtom} from '@/atoms/location';
import {isAtHome} from '@/domain/geo';
import {getDisplayStatus, hasPosition} from '@/domain/memberStatus';
import {useCircleMembers} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/runtime/SessionProvider';

import {isLocated, type LocatedPerson, type Person} from '../people';

/** The session keeps this query current, so mounting it causes no request. */
export function useCircleMap() {
  const query = createCircleMapQuery(useSession());
  return useQuery({...query, refetchOnMount: false, retryOnMount: false});
}

export function useOtherPeople(): Person[] {
  const {userId: ownId} = useSession();
  const {data: members, isError} = useCircleMap();
  const isLive = useAtomValue(isOnlineAtom) && !isError;
  const nowMs = useNow();
  return useCircleMembers()
    .filter(({userId}) => userId !== ownId)
    .map(({userId, displayName}) => {
      const member = members?.find(candidate => candidate.userId === userId);
      return {
        userId,
        name: displayName,
        isSelf: false,
        status: members
          ? getDisplayStatus(member, nowMs, isLive)
          : 'unavailable',
        location: hasPosition(member) ? member : undefined,
      };
    });
}

/** The user is first. Their position comes from this phone, or else from the server. */
export function useLocatedPeople(): LocatedPerson[] {
  const user = useCurrentUser();
  const fix = useAtomValue(latestFixAtom);
  const isPaused = useAtomValue(isPausedAtom);
  const nowMs = useNow();
  const uploaded = useCircleMap().data?.find(({userId}) => userId === user.id);
  const measured = useMemo(
    (): MapMember | null =>
      fix && {
        userId: user.id,
        status: isAtHome(user, fix) ? 'home' : 'away',
        lat: fix.lat,
        lng: fix.lng,
        at: new Date(fix.timestampMs).toISOString(),
      },
    [fix, user],
  );
  const member = measured ?? uploaded;
  const self: Person = {
    userId: user.id,
    name: user.displayName,
    isSelf: true,
    status: isPaused ? 'paused' : getDisplayStatus(member, nowMs),
    location: hasPosition(member) ? member : undefined,
  };
  return [self, ...useOtherPeople()].filter(isLocated);
}
