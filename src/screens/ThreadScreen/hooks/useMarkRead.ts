import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {isForegroundAtom} from '@/atoms/device';
import type {ThreadHistory} from '@/domain/chat/history';
import {useSession} from '@/runtime/SessionProvider';

/** A frame that is lost offline is sent again, because the resync changes `history`. */
export function useMarkRead(
  threadId: string,
  history: ThreadHistory | undefined,
): void {
  const {realtime, userId} = useSession();
  const isForeground = useAtomValue(isForegroundAtom);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    const sequence = history?.messages.at(-1)?.sequence ?? 0;
    const reader = history?.participants.find(other => other.userId === userId);
    if (isVisible && reader && sequence > reader.readSequence) {
      realtime.send({type: 'message:read', data: {threadId, sequence}});
    }
  }, [history, isVisible, realtime, threadId, userId]);
}
