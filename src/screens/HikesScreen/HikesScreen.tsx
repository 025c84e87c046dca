import {useAtomValue} from 'jotai';

import {hikeCheckInAtom, hikeRecordingAtom} from '@/atoms/hike';
import PlanGate from '@/components/PlanGate';

import ActiveHike from './sections/ActiveHike';
import SavedHikes from './sections/SavedHikes';

export default function HikesScreen() {
  const recording = useAtomValue(hikeRecordingAtom);
  const checkIn = useAtomValue(hikeCheckInAtom);
  // A plan that ends on the trail must not hide the button that prevents an alert.
  if (recording || checkIn) {
    return <ActiveHike recording={recording} checkIn={checkIn} />;
  }
  return (
    <PlanGate feature="hikes">
      <SavedHikes />
    </PlanGate>
  );
}
