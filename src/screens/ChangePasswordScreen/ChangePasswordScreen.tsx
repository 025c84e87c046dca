import {useForm} from 'react-hook-form';

import PasswordField from '@/components/account/PasswordField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

export default function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>) {
  const {api} = useSession();
  const form = useForm({defaultValues: {currentPassword: '', newPassword: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, async body => {
    await api.put('/me/password', {body});
    showToast('Your password is changed.');
    navigation.goBack();
  });

  return (
    <Screen
      title="Change password"
      footer={
        <Button label="Save" isLoading={isSubmitting} onPress={submit} />
      }>
      <Text className="text-muted">Your other devices will be signed out.</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgot it? Sign out, then reset it from the sign-in screen."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
