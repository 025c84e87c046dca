import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {mutedNotificationUrlAtom} from '@/atoms/notifications';

/** A message in the open thread raises no notification. */
export function useMutedNotifications(threadId: string): void {
  const setMutedUrl = useSetAtom(mutedNotificationUrlAtom);
  useFocusEffect(
    useCallback(() => {
      setMutedUrl(`porchlight://threads/${threadId}`);
      return () => setMutedUrl(null);
    }, [setMutedUrl, threadId]),
  );
}
