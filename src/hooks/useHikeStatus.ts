import {useAtomValue} from 'jotai';

import {hikeCheckInAtom, hikeRecordingAtom} from '@/atoms/hike';
import {formatTime} from '@/domain/formatTime';

/** Describes the hike in progress, or returns null without one. */
export function useHikeStatus(): string | null {
  const recording = useAtomValue(hikeRecordingAtom);
  const checkIn = useAtomValue(hikeCheckInAtom);
  if (checkIn) {
    return `Hiking, back by ${formatTime(checkIn.deadlineMs)}`;
  }
  return recording && 'Recording a hike';
}
