import {useNavigation} from '@react-navigation/native';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';

import type {Task} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {formatDay} from '@/domain/formatTime';
import {useCircleMembers} from '@/hooks/useCircle';
import {useMemberName} from '@/hooks/useMemberName';
import {mergeClasses} from '@/utils/mergeClasses';

interface Props {
  task: Task;
  today: string;
  onToggle(): void;
}

export default function TaskRow({task, today, onToggle}: Props) {
  const {navigate} = useNavigation();
  const {title, assigneeId, due, done} = task;
  const assignee = useCircleMembers().find(({userId}) => userId === assigneeId);
  const assigneeName = useMemberName(assigneeId) ?? 'Anyone';
  const isOverdue = !done && due !== undefined && due < today;
  const details = [
    assigneeName,
    due && formatDay(due, today),
    isOverdue && 'Overdue',
  ].filter(Boolean);
  return (
    <View className="flex-row items-center">
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        onPress={() => onToggle()}
        className="h-14 w-11 justify-center">
        <Icon
          icon={done ? CircleCheckIcon : CircleIcon}
          color={done ? 'primary' : 'muted'}
          size={28}
        />
      </Touchable>
      <Touchable
        accessibilityHint="Edits the task"
        onPress={() => navigate('TaskForm', {task})}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2">
        <View className="flex-1">
          <Text
            variant="label"
            className={done ? 'text-muted line-through' : 'no-underline'}>
            {title}
          </Text>
          <Text
            variant="caption"
            className={mergeClasses(isOverdue && 'text-elevated')}>
            {details.join(' · ')}
          </Text>
        </View>
        {assignee && (
          <Avatar userId={assigneeId} name={assignee.displayName} size={32} />
        )}
      </Touchable>
    </View>
  );
}
