import type {Attachment} from '@/domain/chat/draft';
import ChatSearchScreen from '@/screens/ChatSearchScreen';
import PhotoScreen from '@/screens/PhotoScreen';
import ShareToChatScreen from '@/screens/ShareToChatScreen';
import ThreadScreen from '@/screens/ThreadScreen';

import type {StackRoute} from '../types';

export type ChatParams = {
  /** `userId` opens the direct thread with that member. `focusSequence` scrolls to a message. */
  Thread: {threadId?: string; userId?: string; focusSequence?: number};
  ChatSearch: undefined;
  Photo: {messageId: string; caption: string};
  /** Without an attachment it handles the pending shares from other apps. */
  ShareToChat: Attachment | undefined;
};

export const CHAT_ROUTES: StackRoute[] = [
  {name: 'Thread', component: ThreadScreen, path: 'threads/:threadId'},
  {name: 'ChatSearch', component: ChatSearchScreen},
  {name: 'Photo', component: PhotoScreen},
  {name: 'ShareToChat', component: ShareToChatScreen, path: 'share'},
];
