import {atom} from 'jotai';

import {type Draft, EMPTY_DRAFT} from '@/domain/chat/draft';
import type {IncomingShare} from '@/services/shareTargets';

import {createPersistedAtom} from './createPersistedAtom';

/** By thread ID. */
export const draftsAtom = createPersistedAtom<Record<string, Draft>>(
  'chatDrafts',
  {},
);

/** Adds to a thread's draft without replacing what the user has typed. */
export const appendToDraftAtom = atom(
  null,
  (get, set, threadId: string, addition: Partial<Draft>) => {
    const drafts = get(draftsAtom);
    const {body, attachments} = drafts[threadId] ?? EMPTY_DRAFT;
    set(draftsAtom, {
      ...drafts,
      [threadId]: {
        body: [body, addition.body].filter(Boolean).join('\n'),
        attachments: attachments.concat(addition.attachments ?? []),
      },
    });
  },
);

/** Shares from other apps that wait for the user to choose a thread. */
export const pendingSharesAtom = atom<IncomingShare[]>([]);
