import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import type {UnconfirmedAccount} from '@/api/generated';
import CodeField from '@/components/account/CodeField';
import PasswordField from '@/components/account/PasswordField';
import ResendCodeButton from '@/components/account/ResendCodeButton';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useSignIn} from '@/hooks/useSignIn';
import type {StackScreenProps} from '@/navigation/types';
import {useRuntime} from '@/runtime/RuntimeProvider';
import {showToast} from '@/utils/toast';

import OwnershipQuestion from './sections/OwnershipQuestion';

export default function CodeEntryScreen({
  navigation,
  route,
}: StackScreenProps<'CodeEntry'>) {
  const {email, isPasswordReset} = route.params;
  const {publicApi} = useRuntime();
  const signIn = useSignIn();
  const [account, setAccount] = useState<UnconfirmedAccount>();
  const form = useForm({defaultValues: {code: '', newPassword: ''}});
  const getCredentials = () => ({email, code: form.getValues('code')});

  function verifyCode(newPassword?: string) {
    return signIn(deviceName =>
      publicApi.post('/auth/code/verify', {
        body: {...getCredentials(), newPassword, deviceName},
      }),
    );
  }

  async function deleteAccount() {
    await publicApi.post('/auth/code/account-deletion', {
      body: getCredentials(),
    });
    showToast('That account is deleted. Now create your own.');
    navigation.reset({
      index: 1,
      routes: [{name: 'Welcome'}, {name: 'SignUp', params: {email}}],
    });
  }

  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    const {unconfirmedAccount} = await publicApi.post('/auth/code/check', {
      body: getCredentials(),
    });
    // A session starts to upload the location, so the question precedes it.
    if (unconfirmedAccount) {
      setAccount(unconfirmedAccount);
    } else {
      await verifyCode(isPasswordReset ? values.newPassword : undefined);
    }
  });

  if (account) {
    return (
      <OwnershipQuestion
        account={account}
        initialPassword={form.getValues('newPassword')}
        onKeep={verifyCode}
        onDelete={deleteAccount}
      />
    );
  }
  return (
    <Screen title="Check your email">
      <Text className="text-muted">
        If <Text variant="label">{email}</Text> has a Porchlight account, a code
        is on its way. It works for 10 minutes.
      </Text>
      <CodeField
        control={form.control}
        enterKeyHint={isPasswordReset ? 'next' : 'go'}
        submitBehavior="submit"
        onSubmitEditing={
          isPasswordReset ? () => form.setFocus('newPassword') : submit
        }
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
        <ResendCodeButton
          email={email}
          onSent={() => form.resetField('code')}
        />
      </View>
    </Screen>
  );
}
