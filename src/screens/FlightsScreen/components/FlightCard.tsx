import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import TrashIcon from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import type {Flight} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import Badge from '@/components/Badge';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Card from '@/components/Card';
import IconButton from '@/components/IconButton';
import LeaveByCard from '@/components/LeaveByCard';
import Text from '@/components/Text';
import {formatAge} from '@/domain/formatTime';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/runtime/SessionProvider';

import {describeStatus, formatFlightNumber, hasPickup} from '../describeFlight';
import FlightTimes from './FlightTimes';

export default function FlightCard({flight}: {flight: Flight}) {
  const {id, destination, leaveBy} = flight;
  const {api, queryClient} = useSession();
  const navigation = useNavigation();
  const age = formatAge(flight.updatedAt, useNow());
  const number = formatFlightNumber(flight);
  const removal = useDestructiveAction({
    title: `Remove ${number}?`,
    message: "You'll get no more alerts about it.",
    confirmLabel: 'Remove',
    action: async () => {
      await api.delete('/flights/{id}', {path: {id}});
      await refetchResource(queryClient, 'flights');
    },
  });

  function openPlanner() {
    const departAt = leaveBy && dayjs().isBefore(leaveBy) ? leaveBy : undefined;
    navigation.navigate('RoutePlanner', {destination, departAt});
  }

  return (
    <Card className="gap-3 pt-2">
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text variant="heading">{number}</Text>
          <Badge {...describeStatus(flight)} />
        </View>
        <IconButton
          icon={TrashIcon}
          color="muted"
          label={`Remove ${number}`}
          isDisabled={removal.isPending}
          onPress={removal.start}
        />
      </View>
      {flight.isStale && (
        <Banner
          tone="moderate"
          icon={CloudOffIcon}
          message={`Can't get flight updates. Updated ${age}.`}
        />
      )}
      <FlightTimes flight={flight} />
      <LeaveByCard estimate={flight} />
      {hasPickup(flight) ? (
        <Button
          label={`Route to ${destination.code}`}
          icon={NavigationIcon}
          variant="tinted"
          isCompact
          onPress={openPlanner}
        />
      ) : (
        <Text>Check with the airline before you go to the airport.</Text>
      )}
      {!flight.isStale && <Text variant="footnote">Updated {age}</Text>}
    </Card>
  );
}
