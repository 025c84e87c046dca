import PlanGate from '@/components/PlanGate';

import SpotsOverview from './sections/SpotsOverview';

export default function SpotsScreen() {
  return (
    <PlanGate feature="spots">
      <SpotsOverview />
    </PlanGate>
  );
}
