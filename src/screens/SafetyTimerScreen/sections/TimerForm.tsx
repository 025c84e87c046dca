import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {startCheckIn} from '@/background/sos/checkInActions';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import DateTimeField from '@/components/DateTimeField';
import PermissionBanner from '@/components/PermissionBanner';
import Screen from '@/components/Screen';
import SosContactsRow from '@/components/sos/SosContactsRow';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import {computeSecondsUntil} from '@/domain/checkIn';
import {formatDay, formatDuration} from '@/domain/formatTime';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/runtime/SessionProvider';

const DURATIONS_S = [15 * 60, 30 * 60, 60 * 60, 120 * 60];
const DEFAULT_DURATION_S = 30 * 60;

export default function TimerForm() {
  const session = useSession();
  const now = useNow(10_000);
  const form = useForm({defaultValues: {note: ''}});
  useDiscardGuard(form.formState.isDirty);
  // A duration in seconds, or a time of day.
  const [selection, setSelection] = useState<number | Date>(DEFAULT_DURATION_S);
  const computeTimeoutS = (nowMs: number) =>
    selection instanceof Date
      ? computeSecondsUntil(selection, nowMs)
      : selection;
  const deadline = new Date(now + computeTimeoutS(now) * 1000);

  const startTimer = form.handleSubmit(({note}) => {
    const timeoutS = computeTimeoutS(Date.now());
    startCheckIn(session, {kind: 'timer', timeoutS, note: note.trim()});
  });

  return (
    <Screen
      title="Safety timer"
      footer={<Button label="Start timer" onPress={startTimer} />}>
      <Text className="text-muted">
        If you don't check in on time, your SOS contacts are alerted, even if
        your phone is off.
      </Text>
      <SosContactsRow />
      <View
        role="radiogroup"
        aria-label="Duration"
        className="flex-row flex-wrap gap-2">
        {DURATIONS_S.map(durationS => (
          <Chip
            key={durationS}
            label={formatDuration(durationS)}
            isSelected={selection === durationS}
            onPress={() => setSelection(durationS)}
          />
        ))}
      </View>
      <DateTimeField
        mode="time"
        label="Check in by"
        hint={`${formatDay(deadline, now)}, in ${formatDuration(computeTimeoutS(now))}`}
        value={deadline}
        onChange={setSelection}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Walking home from the library"
        hint="Your contacts see it only if you miss the check-in."
        schema="CheckInNote"
      />
      <PermissionBanner
        name="notifications"
        message="Notifications are off, so you won't get a reminder."
      />
    </Screen>
  );
}
