import {useAtomValue} from 'jotai';

import {safetyTimerAtom} from '@/atoms/sos';

import RunningTimer from './sections/RunningTimer';
import TimerForm from './sections/TimerForm';

export default function SafetyTimerScreen() {
  const timer = useAtomValue(safetyTimerAtom);
  return timer ? <RunningTimer timer={timer} /> : <TimerForm />;
}
