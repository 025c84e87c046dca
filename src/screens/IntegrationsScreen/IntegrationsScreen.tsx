import {useQuery} from '@tanstack/react-query';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CarIcon from 'lucide-react-native/icons/car';

import {createCarQuery} from '@/api/car';
import {createDoorbellStatusQuery} from '@/api/doorbell';
import Screen from '@/components/Screen';
import {useHasFeature} from '@/hooks/useCurrentUser';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import IntegrationCard from './components/IntegrationCard';

export default function IntegrationsScreen({
  navigation,
}: StackScreenProps<'Integrations'>) {
  const session = useSession();
  const doorbell = useQuery(createDoorbellStatusQuery(session)).data;
  const hasCar = useHasFeature('car');
  const carStatus = useQuery({
    ...createCarQuery(session),
    enabled: hasCar,
  }).data;
  return (
    <Screen title="Integrations" contentClassName="gap-3">
      <IntegrationCard
        icon={BellRingIcon}
        title="Doorbell"
        subtitle={
          doorbell &&
          describeLink(doorbell.isConnected, doorbell.doorbells.length > 0)
        }
        description="Each ring tells your circle who is home and who is nearly home."
        onPress={() => navigation.navigate('Doorbell')}
      />
      <IntegrationCard
        icon={CarIcon}
        title="Car"
        subtitle={
          hasCar
            ? carStatus &&
              describeLink(carStatus.isConnected, Boolean(carStatus.car))
            : 'Not in your plan'
        }
        description="See where it's parked, its range and its locks, and send it a destination."
        onPress={() => navigation.navigate('Car')}
      />
    </Screen>
  );
}

function describeLink(isConnected: boolean, isLinked: boolean): string {
  if (!isConnected) {
    return 'Not connected';
  }
  return isLinked ? 'Linked' : 'Ready to link';
}
