import HouseIcon from 'lucide-react-native/icons/house';

import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import {useHomePicker} from '@/hooks/useHomePicker';

import StepFrame from '../components/StepFrame';
import {PERMISSION_STEPS} from '../permissionSteps';

const BENEFITS = [
  'See how long until a storm reaches Home',
  'The people you choose know you made it back',
  'A safe route home is one tap away',
];

export default function HomeStep({onSkip}: {onSkip(): void}) {
  const picker = useHomePicker();
  return (
    <StepFrame
      stepIndex={PERMISSION_STEPS.length}
      icon={HouseIcon}
      title="Where's Home?"
      message="Search for your address or drop a pin. Only people you share your location with can see it."
      benefits={BENEFITS}
      onSkip={onSkip}
      action={
        <>
          <ErrorBanner error={picker.error} />
          <Button
            label="Set Home"
            isLoading={picker.isPending}
            onPress={picker.mutate}
          />
        </>
      }
    />
  );
}
