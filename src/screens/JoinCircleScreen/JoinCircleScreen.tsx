import {useForm} from 'react-hook-form';

import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import {parseInviteCode} from '@/domain/circle';
import {useCircleEntry} from '@/hooks/useCircleEntry';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

/** An invite link only fills in the code: opening a link must never join a circle. */
export default function JoinCircleScreen({
  route,
}: StackScreenProps<'JoinCircle'>) {
  const {api} = useSession();
  const enterCircle = useCircleEntry();
  const form = useForm({values: {inviteCode: route.params?.inviteCode ?? ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, async body =>
    enterCircle(await api.post('/circle/join', {body})),
  );

  return (
    <Screen
      title="Join a circle"
      footer={
        <Button label="Join circle" isLoading={isSubmitting} onPress={submit} />
      }>
      <TextField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        hint="Anyone in the circle can find it under Settings, then Circle."
        schema="InviteCode"
        autoFocus={!route.params}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        normalizeText={parseInviteCode}
        onSubmitEditing={submit}
        className="font-bold text-[24px] tracking-[6px]"
      />
      <ErrorBanner error={error} />
      <Text className="text-muted">
        Members will see your name, photo and phone number. Next, you choose who
        can see your location.
      </Text>
    </Screen>
  );
}
