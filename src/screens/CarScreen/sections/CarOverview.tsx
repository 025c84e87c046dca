import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import CarIcon from 'lucide-react-native/icons/car';
import UnplugIcon from 'lucide-react-native/icons/unplug';

import {createCarQuery} from '@/api/car';
import {refetchResource} from '@/api/queryCache';
import EmptyState from '@/components/EmptyState';
import LinkScreen from '@/components/integrations/LinkScreen';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import StaleDataBanner from '@/components/StaleDataBanner';
import {useSession} from '@/runtime/SessionProvider';

import SendDestinationButton from '../components/SendDestinationButton';
import UnlinkButton from '../components/UnlinkButton';
import CarDetails from './CarDetails';

const REFRESH_INTERVAL_MS = 60_000;

export default function CarOverview() {
  const session = useSession();
  const query = useQuery({
    ...createCarQuery(session),
    refetchInterval: useIsFocused() && REFRESH_INTERVAL_MS,
  });

  if (query.data?.car) {
    return (
      <Screen
        title="Car"
        headerTrailing={<UnlinkButton />}
        footer={<SendDestinationButton />}>
        <StaleDataBanner query={query} />
        <CarDetails car={query.data.car} isConnected={query.data.isConnected} />
      </Screen>
    );
  }
  if (query.data?.isConnected) {
    return (
      <LinkScreen
        title="Car"
        icon={CarIcon}
        headline="Link your car"
        message="Only you see your car here, not your circle."
        benefits={[
          'Find where you parked',
          "Check its range and whether it's locked",
          'Send a destination to its navigation',
        ]}
        codeHint="Find it in your car maker's app."
        submitLabel="Link car"
        onLink={async pairingCode => {
          await session.api.post('/car', {body: {pairingCode}});
          await refetchResource(session.queryClient, 'car');
        }}
      />
    );
  }
  return (
    <Screen title="Car">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={UnplugIcon}
            title="Cars are not connected"
            message="Porchlight isn't connected to a car service yet. You can link yours here once it is."
          />
        )}
      </QueryView>
    </Screen>
  );
}
