import PlanGate from '@/components/PlanGate';
import Screen from '@/components/Screen';

import DriveHistorySection from './sections/DriveHistorySection';

export default function TripsScreen() {
  return (
    <PlanGate feature="trips">
      <Screen title="Trips">
        <DriveHistorySection />
      </Screen>
    </PlanGate>
  );
}
