import PlanGate from '@/components/PlanGate';

import FlightList from './sections/FlightList';

export default function FlightsScreen() {
  return (
    <PlanGate feature="flights">
      <FlightList />
    </PlanGate>
  );
}
