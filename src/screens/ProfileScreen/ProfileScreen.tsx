import {useForm} from 'react-hook-form';

import {updateProfile} from '@/api/profile';
import PhoneField from '@/components/account/PhoneField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useSession} from '@/runtime/SessionProvider';

import AvatarEditor from './sections/AvatarEditor';

export default function ProfileScreen() {
  const session = useSession();
  const {displayName, phone} = useCurrentUser();
  const form = useForm({defaultValues: {displayName, phone}});
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    await updateProfile(session, values);
    leaveScreen();
  });

  return (
    <Screen
      title="Profile"
      footer={
        <Button label="Save" isLoading={isSubmitting} onPress={submit} />
      }>
      <AvatarEditor />
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        schema="DisplayName"
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        label="Phone (optional)"
        hint="Your circle can call you, and text you an SOS when they have no data connection."
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
