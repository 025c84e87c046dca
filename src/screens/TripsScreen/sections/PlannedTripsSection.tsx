import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import PlusIcon from 'lucide-react-native/icons/plus';

import {createPlannedTripsQuery} from '@/api/plannedTrips';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import {formatDayAndTime} from '@/domain/formatTime';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import {useSession} from '@/runtime/SessionProvider';

export default function PlannedTripsSection() {
  const navigation = useNavigation();
  const pickPlace = usePlacePicker();
  const query = useQuery(createPlannedTripsQuery(useSession()));

  async function planTrip() {
    const destination = await pickPlace({title: 'Where to?'});
    if (destination) {
      navigation.navigate('PlannedTrip', {destination});
    }
  }

  return (
    <Section
      title="Planned"
      description="Find the quickest and the safest time to leave.">
      <QueryView query={query}>
        {({trips}) =>
          trips.map(trip => (
            <ListRow
              key={trip.id}
              icon={CalendarClockIcon}
              title={trip.destination.name}
              subtitle={
                formatDayAndTime(trip.departAt) +
                (trip.origin ? ` from ${trip.origin.name}` : '')
              }
              onPress={() => navigation.navigate('PlannedTrip', trip)}
            />
          ))
        }
      </QueryView>
      <Button
        label="Plan a trip"
        icon={PlusIcon}
        variant="tinted"
        isCompact
        className="mt-2"
        onPress={planTrip}
      />
    </Section>
  );
}
