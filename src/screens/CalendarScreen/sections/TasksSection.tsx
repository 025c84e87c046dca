import {FlashList} from '@shopify/flash-list';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {View} from 'react-native';

import Chip from '@/components/Chip';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

import TaskRow from '../components/TaskRow';
import {useTasks} from '../hooks/useTasks';

interface Props {
  today: string;
  onAdd(): void;
}

export default function TasksSection({today, onAdd}: Props) {
  const {userId} = useSession();
  const {query, tasks, toggleTask} = useTasks();
  const [showsOnlyOwn, setShowsOnlyOwn] = useState(false);
  const visibleTasks = tasks.filter(
    task => !showsOnlyOwn || task.assigneeId === userId,
  );
  const doneTasks = visibleTasks.filter(task => task.done);
  return (
    <QueryView query={query}>
      {() => (
        <FlashList
          data={[...visibleTasks.filter(task => !task.done), ...doneTasks]}
          keyExtractor={task => task.id}
          showsVerticalScrollIndicator={false}
          // The default would scroll along with a task that moves to "Done".
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={
            <View role="radiogroup" className="flex-row flex-wrap gap-2 pb-2">
              <Chip
                label="Everyone's"
                isSelected={!showsOnlyOwn}
                onPress={() => setShowsOnlyOwn(false)}
              />
              <Chip
                label="Mine"
                isSelected={showsOnlyOwn}
                onPress={() => setShowsOnlyOwn(true)}
              />
            </View>
          }
          renderItem={({item: task}) => (
            <>
              {task === doneTasks[0] && (
                <Text variant="heading" className="pt-4">
                  Done
                </Text>
              )}
              <TaskRow
                task={task}
                today={today}
                onToggle={() => toggleTask(task)}
              />
            </>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={ListChecksIcon}
              title={showsOnlyOwn ? 'No tasks for you' : 'No tasks yet'}
              message="Add a chore or an errand, and choose who it's for."
              action={{label: 'Add a task', onPress: onAdd}}
            />
          }
        />
      )}
    </QueryView>
  );
}
