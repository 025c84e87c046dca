import type {NamedPlace} from '@/domain/geo';

import type {StackRoute} from '../types';

export type ChatParams = {
  /** `userId` opens the direct thread with that member. */
  Thread: {threadId: string} | {userId: string};
  ShareToChat:
    {place: NamedPlace} | {storm: {id: string; name: string; summary: string}};
};

export const CHAT_ROUTES: StackRoute[] = [];
