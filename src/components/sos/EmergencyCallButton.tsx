import PhoneIcon from 'lucide-react-native/icons/phone';

import Button from '@/components/Button';
import {getEmergencyNumber} from '@/domain/emergencyLinks';
import {useDialer} from '@/hooks/useDialer';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useServices} from '@/services/ServicesProvider';

interface Props {
  variant?: 'emergency' | 'destructive';
}

export default function EmergencyCallButton({variant = 'emergency'}: Props) {
  const {device} = useServices();
  const confirm = useConfirm();
  const openDialer = useDialer();
  const emergencyNumber = getEmergencyNumber();

  async function handlePress() {
    // iOS can dial an emergency number without its usual prompt.
    const isConfirmed =
      device.platform !== 'ios' ||
      (await confirm({
        title: `Call ${emergencyNumber}?`,
        message: 'Your iPhone may start the call right away.',
        confirmLabel: 'Call now',
        isDestructive: true,
      }));
    if (isConfirmed) {
      openDialer(emergencyNumber);
    }
  }

  return (
    <Button
      label={`Call ${emergencyNumber}`}
      icon={PhoneIcon}
      variant={variant}
      onPress={handlePress}
    />
  );
}
