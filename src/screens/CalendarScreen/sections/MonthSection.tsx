import dayjs from 'dayjs';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {ScrollView, View} from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {formatIsoDate, groupEventsByDate, listDays} from '@/domain/calendar';
import {formatDay} from '@/domain/formatTime';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {mergeClasses} from '@/utils/mergeClasses';

import EventCard from '../components/EventCard';
import MonthGrid from '../components/MonthGrid';
import {useEvents} from '../hooks/useEvents';

interface Props {
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
}

export default function MonthSection(props: Props) {
  const {today, selectedDate, onSelect} = props;
  const isTextLarge = useIsTextLarge();
  const month = dayjs(selectedDate).startOf('month');
  const nextMonth = month.add(1, 'month');
  const query = useEvents(month, nextMonth);
  const eventsByDate = groupEventsByDate(
    query.data?.events ?? [],
    listDays(month, nextMonth),
  );
  const selectedEvents = eventsByDate.get(selectedDate) ?? [];
  return (
    <ScrollView className="-mx-5" contentContainerClassName="gap-2 px-5 pb-6">
      <View
        className={mergeClasses(
          '-mr-2 flex-row items-center justify-end',
          isTextLarge && 'flex-wrap',
        )}>
        <Text
          variant="heading"
          aria-live="polite"
          className={isTextLarge ? 'w-full' : 'flex-1'}>
          {month.format('MMMM YYYY')}
        </Text>
        {selectedDate !== today && (
          <Button
            label="Today"
            variant="plain"
            isCompact
            className="px-2"
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          onPress={() => onSelect(formatIsoDate(month.subtract(1, 'month')))}
        />
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          onPress={() => onSelect(formatIsoDate(nextMonth))}
        />
      </View>
      <MonthGrid {...props} eventsByDate={eventsByDate} />
      <Text variant="heading">{formatDay(selectedDate, today)}</Text>
      <QueryView query={query}>
        {() =>
          selectedEvents.length === 0 ? (
            <Text className="text-muted">
              Nothing planned. Tap + to add an event on this day.
            </Text>
          ) : (
            selectedEvents.map(event => (
              <EventCard
                key={`${event.id}/${event.occurrenceIndex}`}
                event={event}
                date={selectedDate}
              />
            ))
          )
        }
      </QueryView>
    </ScrollView>
  );
}
