import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import PasswordField from '@/components/account/PasswordField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useSignIn} from '@/hooks/useSignIn';
import type {StackScreenProps} from '@/navigation/types';
import {useRuntime} from '@/runtime/RuntimeProvider';
import {showErrorToast, showToast} from '@/utils/toast';

export default function CodeEntryScreen({
  route,
}: StackScreenProps<'CodeEntry'>) {
  const {email, isPasswordReset} = route.params;
  const {publicApi} = useRuntime();
  const signIn = useSignIn();
  const form = useForm({defaultValues: {code: '', newPassword: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(
    form,
    ({code, newPassword}) =>
      signIn(deviceName =>
        publicApi.post('/auth/code/verify', {
          body: {
            email,
            code,
            deviceName,
            ...(isPasswordReset && {newPassword}),
          },
        }),
      ),
  );
  const resend = useMutation({
    mutationFn: () => publicApi.post('/auth/code/request', {body: {email}}),
    onSuccess: () => {
      form.resetField('code');
      showToast('Check your email. Only the newest code works.');
    },
    onError: showErrorToast,
  });

  return (
    <Screen title="Check your email">
      <Text className="text-muted">
        If <Text variant="label">{email}</Text> has a Porchlight account, a code
        is on its way. It works for 10 minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="6-digit code"
        schema="OneTimeCode"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={submit}
        className="font-bold text-[24px] tracking-[6px]"
      />
      {isPasswordReset && (
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          isNew
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <ErrorBanner error={error} />
      <View className="gap-2">
        <Button
          label={isPasswordReset ? 'Save and sign in' : 'Sign in'}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <Button
          label="Send a new code"
          variant="plain"
          isCompact
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </View>
    </Screen>
  );
}
