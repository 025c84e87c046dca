import {useState} from 'react';

import {useNow} from './useNow';

/** State for a chosen time, which reverts to undefined once it has passed. */
export function useFutureTime() {
  const [time, setTime] = useState<Date>();
  const nowMs = useNow();
  return [time && time.getTime() > nowMs ? time : undefined, setTime] as const;
}
