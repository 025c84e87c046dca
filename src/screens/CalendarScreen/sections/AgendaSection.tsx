import {FlashList} from '@shopify/flash-list';
import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import {View} from 'react-native';

import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {groupEventsByDate, listDays} from '@/domain/calendar';
import {formatDay} from '@/domain/formatTime';

import EventCard from '../components/EventCard';
import {useEvents} from '../hooks/useEvents';

const AGENDA_MONTH_COUNT = 3;

interface Props {
  today: string;
  onAdd(): void;
}

export default function AgendaSection({today, onAdd}: Props) {
  // Whole months keep the query key, and so the offline copy, from one day to the next.
  const from = dayjs(today).startOf('month');
  const to = from.add(AGENDA_MONTH_COUNT, 'month');
  const query = useEvents(from, to);
  const eventsByDate = groupEventsByDate(
    query.data?.events ?? [],
    listDays(dayjs(today), to),
  );
  const rows = [...eventsByDate].flatMap(([date, events]) =>
    events.map((event, index) => ({date, event, startsDay: index === 0})),
  );
  return (
    <QueryView query={query}>
      {() => (
        <FlashList
          data={rows}
          keyExtractor={({date, event}) =>
            `${date}/${event.id}/${event.occurrenceIndex}`
          }
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: {date, event, startsDay}}) => (
            <View className="gap-2 pb-2">
              {startsDay && (
                <Text variant="heading" className="pt-2">
                  {formatDay(date, today)}
                </Text>
              )}
              <EventCard event={event} date={date} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={CalendarIcon}
              title="Nothing coming up"
              message="Add an event with a place, and everyone going is told when to leave."
              action={{label: 'Add an event', onPress: onAdd}}
            />
          }
          ListFooterComponent={
            <Text variant="caption" className="py-4 text-center">
              {`For ${to.format('MMMM')} and later, open Month.`}
            </Text>
          }
        />
      )}
    </QueryView>
  );
}
