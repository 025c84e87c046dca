import {useQuery} from '@tanstack/react-query';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import NavigationIcon from 'lucide-react-native/icons/navigation';

import {createEventQuery} from '@/api/calendar';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {getEventPlace} from '@/domain/calendar';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import EventActions from './sections/EventActions';
import EventDetails from './sections/EventDetails';

export default function EventScreen({
  route,
  navigation,
}: StackScreenProps<'Event'>) {
  const query = useQuery(
    createEventQuery(useSession(), {
      id: route.params.eventId,
      occurrenceIndex: Number(route.params.occurrenceIndex ?? 0),
    }),
  );
  const destination = query.data && getEventPlace(query.data);
  return (
    <Screen
      title="Event"
      headerTrailing={query.data && <EventActions event={query.data} />}
      footer={
        destination && (
          <Button
            label="Route there"
            icon={NavigationIcon}
            onPress={() => navigation.navigate('RoutePlanner', {destination})}
          />
        )
      }>
      <QueryView query={query}>
        {event =>
          event ? (
            <EventDetails event={event} />
          ) : (
            <EmptyState
              icon={CalendarXIcon}
              title="No longer on the calendar"
              message="This event was deleted or rescheduled."
              action={{
                label: 'Open the calendar',
                onPress: () => navigation.popTo('Tabs', {screen: 'Calendar'}),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
