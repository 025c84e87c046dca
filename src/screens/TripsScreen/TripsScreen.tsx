import PlanGate from '@/components/PlanGate';
import Screen from '@/components/Screen';

import DriveHistorySection from './sections/DriveHistorySection';
import PlannedTripsSection from './sections/PlannedTripsSection';

export default function TripsScreen() {
  return (
    <PlanGate feature="trips">
      <Screen title="Trips">
        <PlannedTripsSection />
        <DriveHistorySection />
      </Screen>
    </PlanGate>
  );
}
