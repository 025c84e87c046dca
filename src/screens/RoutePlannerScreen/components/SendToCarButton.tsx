import {useQuery} from '@tanstack/react-query';
import CarFrontIcon from 'lucide-react-native/icons/car-front';

import {createCarQuery} from '@/api/car';
import type {Waypoint} from '@/api/generated';
import IconButton from '@/components/IconButton';
import {useHasFeature} from '@/hooks/useCurrentUser';
import {useSendToCar} from '@/hooks/useSendToCar';
import {useSession} from '@/runtime/SessionProvider';

/** Renders nothing without a linked car. */
export default function SendToCarButton({
  destination,
}: {
  destination: Waypoint;
}) {
  const hasFeature = useHasFeature('car');
  const {data} = useQuery({
    ...createCarQuery(useSession()),
    enabled: hasFeature,
  });
  const sendToCar = useSendToCar();
  if (!hasFeature || !data?.car) {
    return null;
  }
  return (
    <IconButton
      icon={CarFrontIcon}
      color="primary"
      label="Send to your car"
      isDisabled={sendToCar.isPending}
      onPress={() => sendToCar.mutate(destination)}
    />
  );
}
