import {useAtomValue} from 'jotai';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import {useController, useForm} from 'react-hook-form';

import {isOnlineAtom} from '@/atoms/device';
import {startHike} from '@/background/hikes/hikeActions';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import TrackPermissionBanner from '@/components/hikes/TrackPermissionBanner';
import PermissionBanner from '@/components/PermissionBanner';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SosContactsRow from '@/components/sos/SosContactsRow';
import TextField from '@/components/TextField';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useSession} from '@/runtime/SessionProvider';

import ReturnTimeField from './components/ReturnTimeField';
import {
  computeTimeoutS,
  type ReturnTime,
  validateReturnTime,
} from './returnTime';

interface FormValues {
  name: string;
  returnTime: ReturnTime | null;
}

const DEFAULT_VALUES: FormValues = {name: '', returnTime: 4 * 3600};

export default function NewHikeScreen() {
  const session = useSession();
  const isOnline = useAtomValue(isOnlineAtom);
  const form = useForm({defaultValues: DEFAULT_VALUES});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'returnTime',
    rules: {validate: validateReturnTime},
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const hasReturnTime = field.value !== null;

  const submit = form.handleSubmit(({name, returnTime}) => {
    const timeoutS =
      returnTime === null ? null : computeTimeoutS(returnTime, Date.now());
    startHike(session, name.trim(), timeoutS);
    leaveScreen();
  });

  return (
    <Screen
      title="New hike"
      footer={<Button label="Start hike" onPress={submit} />}>
      <TrackPermissionBanner />
      {hasReturnTime && !isOnline && (
        <Banner
          tone="moderate"
          icon={CloudOffIcon}
          message="You're offline. The track will record, but no one can be alerted until you get a connection."
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label="Trail (optional)"
        placeholder="Where are you going?"
        hint="Your contacts see it if you're overdue."
        schema="HikeName"
        autoCapitalize="words"
      />
      <Section
        title="When will you be back?"
        description={
          hasReturnTime
            ? "If you haven't finished by then, your SOS contacts are alerted, even if your phone is off. Allow time to reach a signal."
            : "No one is alerted if you're late."
        }>
        <ReturnTimeField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Section>
      {hasReturnTime && (
        <>
          <SosContactsRow />
          <PermissionBanner
            name="notifications"
            message="Notifications are off, so you won't get a reminder."
          />
        </>
      )}
    </Screen>
  );
}
