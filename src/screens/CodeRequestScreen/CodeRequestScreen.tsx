import {useForm} from 'react-hook-form';

import EmailField from '@/components/account/EmailField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useRuntime} from '@/runtime/RuntimeProvider';

export default function CodeRequestScreen({
  navigation,
  route,
}: StackScreenProps<'CodeRequest'>) {
  const {email, isPasswordReset} = route.params;
  const {publicApi} = useRuntime();
  const form = useForm({defaultValues: {email}});
  const {submit, isSubmitting, error} = useFormSubmit(form, async body => {
    await publicApi.post('/auth/code/request', {body});
    navigation.navigate('CodeEntry', {
      email: body.email.trim(),
      isPasswordReset,
    });
  });

  return (
    <Screen
      title={isPasswordReset ? 'Reset your password' : 'Sign in with a code'}>
      <Text className="text-muted">
        We'll send a 6-digit code to the email on your account.
      </Text>
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label="Send code" isLoading={isSubmitting} onPress={submit} />
    </Screen>
  );
}
