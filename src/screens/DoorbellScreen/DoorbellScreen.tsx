import {useQuery} from '@tanstack/react-query';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import UnplugIcon from 'lucide-react-native/icons/unplug';

import {createDoorbellStatusQuery} from '@/api/doorbell';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import LinkedDoorbells from './sections/LinkedDoorbells';
import RingHistory from './sections/RingHistory';

export default function DoorbellScreen({
  navigation,
}: StackScreenProps<'Doorbell'>) {
  const query = useQuery(createDoorbellStatusQuery(useSession()));

  if (query.data?.doorbells.length) {
    return (
      <Screen title="Doorbell">
        <LinkedDoorbells {...query.data} />
        <RingHistory hasSeveralDoorbells={query.data.doorbells.length > 1} />
      </Screen>
    );
  }
  return (
    <Screen title="Doorbell">
      <QueryView query={query}>
        {({isConnected}) =>
          isConnected ? (
            <EmptyState
              icon={BellRingIcon}
              title="No doorbell yet"
              message="Link yours, and each ring tells your circle who is home and who is nearly home."
              action={{
                label: 'Link a doorbell',
                onPress: () => navigation.navigate('LinkDoorbell'),
              }}
            />
          ) : (
            <EmptyState
              icon={UnplugIcon}
              title="Doorbells are not connected"
              message="Porchlight isn't connected to a doorbell service yet. You can link yours here once it is."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
