import {keepPreviousData, queryOptions} from '@tanstack/react-query';

import {
  applyChanges,
  createHistory,
  prependPage,
  type ThreadHistory,
} from '@/domain/chat/history';
import type {Session} from '@/runtime/Session';

import {TRANSIENT_QUERY_OPTIONS} from './queryCache';

const PAGE_SIZE = 50;
const MAX_RESYNC_SIZE = 200;

/** With `focusSequence` the history is the page around that message, not the live end of the thread. */
export interface HistoryScope {
  threadId: string;
  focusSequence?: number;
}

export function createThreadsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['threads', 'list'],
    queryFn: async ({signal}) => (await api.get('/threads', {signal})).threads,
  });
}

export function createHistoryQuery(session: Session, scope: HistoryScope) {
  return queryOptions({
    queryKey: getHistoryKey(scope),
    queryFn: () => synchronizeHistory(session, scope),
    structuralSharing: false,
    ...(scope.focusSequence ? TRANSIENT_QUERY_OPTIONS : {gcTime: Infinity}),
  });
}

export function createWarningsQuery({api}: Session, threadId: string) {
  return queryOptions({
    queryKey: ['threads', 'warnings', threadId],
    queryFn: ({signal}) =>
      api.get('/threads/{id}/warnings', {path: {id: threadId}, signal}),
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
  });
}

export function createMessageSearchQuery({api}: Session, text: string) {
  return queryOptions({
    queryKey: ['threads', 'search', text],
    queryFn: ({signal}) => api.get('/messages', {query: {q: text}, signal}),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function createReceiptsQuery({api}: Session, id: string) {
  return queryOptions({
    queryKey: ['threads', 'receipts', id],
    queryFn: ({signal}) =>
      api.get('/messages/{id}/receipts', {path: {id}, signal}),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function buildMessagePhotoPath(
  messageId: string,
  size: 'full' | 'thumbnail',
): string {
  const query = size === 'thumbnail' ? '?thumbnail=true' : '';
  return `/messages/${messageId}/photo${query}`;
}

export function getHistory({queryClient}: Session, scope: HistoryScope) {
  return queryClient.getQueryData<ThreadHistory>(getHistoryKey(scope));
}

/** Does nothing unless the history is loaded. */
export function updateHistory(
  {queryClient}: Session,
  scope: HistoryScope,
  update: (history: ThreadHistory) => ThreadHistory,
): void {
  queryClient.setQueryData<ThreadHistory>(
    getHistoryKey(scope),
    history => history && update(history),
  );
}

export async function loadOlderMessages(
  session: Session,
  scope: HistoryScope,
): Promise<void> {
  const before = getHistory(session, scope)?.messages[0]?.sequence;
  const page = await fetchPage(session, scope, {before, limit: PAGE_SIZE});
  // A resync may have replaced the history meanwhile.
  updateHistory(session, scope, history =>
    history.messages[0]?.sequence === before
      ? prependPage(history, page)
      : history,
  );
}

/** Drops the messages of every other thread, such as those of a circle that the user has left. */
export function retainHistories(
  {queryClient}: Session,
  threadIds: string[],
): void {
  queryClient.removeQueries({
    queryKey: ['threads', 'history'],
    predicate: ({queryKey}) => !threadIds.includes(String(queryKey[2])),
  });
}

export function getHistoryKey({threadId, focusSequence = 0}: HistoryScope) {
  return ['threads', 'history', threadId, focusSequence];
}

async function synchronizeHistory(
  session: Session,
  scope: HistoryScope,
): Promise<ThreadHistory> {
  const cached = getHistory(session, scope);
  if (cached && !scope.focusSequence) {
    const changes = await fetchPage(session, scope, {
      since: cached.syncedSequence,
      limit: MAX_RESYNC_SIZE,
    });
    if (!changes.hasMore) {
      // The cache is read again to keep the frames that arrived during the request.
      return applyChanges(getHistory(session, scope) ?? cached, changes);
    }
  }
  const before = scope.focusSequence && scope.focusSequence + PAGE_SIZE / 2;
  return createHistory(
    await fetchPage(session, scope, {before, limit: PAGE_SIZE}),
  );
}

function fetchPage(
  {api}: Session,
  {threadId}: HistoryScope,
  query: {since?: number; before?: number; limit: number},
) {
  return api.get('/threads/{id}', {path: {id: threadId}, query});
}
