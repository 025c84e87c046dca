import {useNavigation} from '@react-navigation/native';

import {isOnlineAtom} from '@/atoms/device';
import {stopSos} from '@/background/sos/stopSos';
import Button from '@/components/Button';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

export default function StopButton({wasSent}: {wasSent: boolean}) {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmStop() {
    const isConfirmed = await confirm({
      title: 'Stop your SOS?',
      message: wasSent
        ? 'Your contacts will be told, and your location sharing goes back to how it was.'
        : 'Porchlight will stop trying to send it.',
      confirmLabel: "I'm safe, stop it",
      cancelLabel: 'Keep it active',
    });
    if (isConfirmed) {
      navigation.goBack();
      stopSos(session);
      showToast(
        wasSent && !session.store.get(isOnlineAtom)
          ? "SOS stopped. Your contacts will be told once you're back online."
          : 'SOS stopped.',
      );
    }
  }

  return <Button label="Stop SOS" variant="secondary" onPress={confirmStop} />;
}
