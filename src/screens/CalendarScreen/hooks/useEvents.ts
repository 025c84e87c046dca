import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {Dayjs} from 'dayjs';

import {createEventsQuery} from '@/api/calendar';
import {useSession} from '@/runtime/SessionProvider';

/** A tab stays mounted, so the query refreshes only while the tab is in view. */
export function useEvents(from: Dayjs, to: Dayjs) {
  return useQuery({
    ...createEventsQuery(useSession(), from, to),
    enabled: useIsFocused(),
  });
}
