import CheckIcon from 'lucide-react-native/icons/check';
import {type Control, useController} from 'react-hook-form';
import {View} from 'react-native';

import Chip from '@/components/Chip';
import FieldFrame from '@/components/FieldFrame';
import {useCircleMembers} from '@/hooks/useCircle';

import type {EventFormValues} from '../formValues';

export default function AttendeesField({
  control,
}: {
  control: Control<EventFormValues>;
}) {
  const {field, fieldState} = useController({control, name: 'attendeeIds'});
  const members = useCircleMembers();
  const isAttending = (userId: string) => field.value.includes(userId);

  // Starting from the members also drops an attendee who has left the circle meanwhile.
  function toggleAttendee(toggledId: string) {
    field.onChange(
      members
        .map(({userId}) => userId)
        .filter(id => (id === toggledId ? !isAttending(id) : isAttending(id))),
    );
  }

  return (
    <FieldFrame label="Who's going" error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {members.map(({userId, displayName}) => (
          <Chip
            key={userId}
            role="checkbox"
            label={displayName}
            icon={isAttending(userId) ? CheckIcon : undefined}
            isSelected={isAttending(userId)}
            onPress={() => toggleAttendee(userId)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
