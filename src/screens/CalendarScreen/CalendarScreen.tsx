import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import PlusIcon from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import SegmentedControl from '@/components/SegmentedControl';
import {formatIsoDate} from '@/domain/calendar';
import {useCircle} from '@/hooks/useCircle';
import {useNow} from '@/hooks/useNow';
import type {TabParams} from '@/navigation/types';

import AgendaSection from './sections/AgendaSection';
import MonthSection from './sections/MonthSection';
import TasksSection from './sections/TasksSection';

const VIEW_LABELS = {agenda: 'Agenda', month: 'Month', tasks: 'Tasks'};

export default function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Calendar'>) {
  const {navigate} = useNavigation();
  const isSolo = useCircle().data === null;
  const today = formatIsoDate(dayjs(useNow()));
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const view = route.params?.view ?? 'agenda';

  if (isSolo) {
    return (
      <Screen title="Calendar">
        <EmptyState
          icon={CalendarIcon}
          title="One calendar for the family"
          message="A circle shares events and tasks, and tells each person when to leave. It's free, even with only you in it."
          action={{
            label: 'Create or join a circle',
            onPress: () => navigate('Circle'),
          }}
        />
      </Screen>
    );
  }

  const date = view === 'month' ? selectedDate : today;
  const addAction =
    view === 'tasks'
      ? {label: 'New task', onPress: () => navigate('TaskForm', {})}
      : {label: 'New event', onPress: () => navigate('EventForm', {date})};
  return (
    <Screen
      title="Calendar"
      isScrollable={false}
      contentClassName="gap-3 px-5"
      headerTrailing={
        <View className="pr-1.5">
          <IconButton icon={PlusIcon} variant="filled" {...addAction} />
        </View>
      }>
      <SegmentedControl
        labels={VIEW_LABELS}
        value={view}
        onChange={selection => navigation.setParams({view: selection})}
      />
      {match(view)
        .with('month', () => (
          <MonthSection
            today={today}
            selectedDate={selectedDate}
            onSelect={setChosenDate}
          />
        ))
        .with('tasks', () => (
          <TasksSection today={today} onAdd={addAction.onPress} />
        ))
        .otherwise(() => (
          <AgendaSection today={today} onAdd={addAction.onPress} />
        ))}
    </Screen>
  );
}
