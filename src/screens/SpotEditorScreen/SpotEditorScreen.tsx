import PlanGate from '@/components/PlanGate';
import type {StackScreenProps} from '@/navigation/types';

import SpotForm from './sections/SpotForm';

export default function SpotEditorScreen({
  route,
}: StackScreenProps<'SpotEditor'>) {
  return (
    <PlanGate feature="spots">
      <SpotForm {...route.params} />
    </PlanGate>
  );
}
