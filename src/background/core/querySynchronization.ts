import {createCircleQuery} from '@/api/circle';
import {createCurrentUserQuery} from '@/api/currentUser';
import {observeQuery, refetchResource} from '@/api/queryCache';
import type {SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

/** Frames are lost while the socket is closed, so each connection refetches everything observed. */
export const synchronizeQueries: SessionTask = session => {
  const {queryClient, realtime} = session;
  const refetchAll = () => void refetchResource(queryClient);
  return combineSubscriptions(
    observeQuery(queryClient, createCurrentUserQuery(session)),
    observeQuery(queryClient, createCircleQuery(session)),
    realtime.connections.subscribe(refetchAll),
    realtime.subscribe('resync', refetchAll),
    realtime.subscribe(
      'resource:changed',
      ({data}) => void refetchResource(queryClient, data.resource),
    ),
  );
};
