import MailIcon from 'lucide-react-native/icons/mail';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import EmailField from '@/components/account/EmailField';
import PasswordField from '@/components/account/PasswordField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useSignIn} from '@/hooks/useSignIn';
import type {StackScreenProps} from '@/navigation/types';
import {useRuntime} from '@/runtime/RuntimeProvider';

export default function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const {publicApi} = useRuntime();
  const signIn = useSignIn();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, values =>
    signIn(deviceName =>
      publicApi.post('/auth/login', {body: {...values, deviceName}}),
    ),
  );

  function openCodeRequest(isPasswordReset: boolean) {
    const email = form.getValues('email');
    navigation.navigate('CodeRequest', {email, isPasswordReset});
  }

  return (
    <Screen title="Sign in">
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <View className="gap-2">
        <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
        <Button
          label="Email me a code instead"
          variant="secondary"
          icon={MailIcon}
          onPress={() => openCodeRequest(false)}
        />
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          onPress={() => openCodeRequest(true)}
        />
      </View>
    </Screen>
  );
}
