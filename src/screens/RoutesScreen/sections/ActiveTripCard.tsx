import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import NavigationIcon from 'lucide-react-native/icons/navigation';

import type {Trip} from '@/api/generated';
import {createActiveTripQuery} from '@/api/routes';
import {activeTripAtom} from '@/atoms/trip';
import {resumeTrip, tripEndQueue} from '@/background/trip/tripActions';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ListRow from '@/components/ListRow';
import {formatAge} from '@/domain/formatTime';
import {getActiveRoute, ROUTE_LABELS} from '@/domain/routes';
import {useNow} from '@/hooks/useNow';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import {useSession} from '@/runtime/SessionProvider';

/** Offers this phone's trip, or else one that the user started on another phone. */
export default function ActiveTripCard() {
  const session = useSession();
  const navigation = useNavigation();
  const nowMs = useNow();
  const localTrip = useAtomValue(activeTripAtom);
  const {data: serverTrip} = useQuery(createActiveTripQuery(session));
  const pendingEnds = useOutboxItems(tripEndQueue);
  const trip = localTrip ?? serverTrip;

  function openDrive(resumedTrip: Trip) {
    if (!localTrip) {
      resumeTrip(session, resumedTrip);
    }
    navigation.navigate('Drive');
  }

  if (!trip || pendingEnds.some(item => item.payload === trip.id)) {
    return null;
  }
  return (
    <Card className="gap-2 pt-2">
      <ListRow
        icon={NavigationIcon}
        title={`Driving to ${trip.destName}`}
        subtitle={`${ROUTE_LABELS[getActiveRoute(trip).kind]} route · started ${formatAge(trip.startedAt, nowMs)}`}
      />
      <Button label="Resume" isCompact onPress={() => openDrive(trip)} />
    </Card>
  );
}
