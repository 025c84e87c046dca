import {useEffect, useReducer} from 'react';

/** Returns the time in milliseconds and renders again every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
}
