import SendIcon from 'lucide-react-native/icons/send';

import Button from '@/components/Button';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import {useSendToCar} from '@/hooks/useSendToCar';

export default function SendDestinationButton() {
  const pickPlace = usePlacePicker();
  const sendToCar = useSendToCar();

  async function sendDestination() {
    const destination = await pickPlace({title: 'Send to your car'});
    if (destination) {
      sendToCar.mutate(destination);
    }
  }

  return (
    <Button
      label="Send a destination"
      icon={SendIcon}
      isLoading={sendToCar.isPending}
      onPress={sendDestination}
    />
  );
}
