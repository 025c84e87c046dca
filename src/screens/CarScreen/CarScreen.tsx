import PlanGate from '@/components/PlanGate';

import CarOverview from './sections/CarOverview';

export default function CarScreen() {
  return (
    <PlanGate feature="car">
      <CarOverview />
    </PlanGate>
  );
}
