import {useForm} from 'react-hook-form';

import EmailField from '@/components/account/EmailField';
import PasswordField from '@/components/account/PasswordField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useSignIn} from '@/hooks/useSignIn';
import type {StackScreenProps} from '@/navigation/types';
import {useRuntime} from '@/runtime/RuntimeProvider';

export default function SignUpScreen({route}: StackScreenProps<'SignUp'>) {
  const {publicApi} = useRuntime();
  const signIn = useSignIn();
  const form = useForm({
    defaultValues: {
      displayName: '',
      email: route.params?.email ?? '',
      password: '',
    },
  });
  useDiscardGuard(form.formState.isDirty);
  const {submit, isSubmitting, error} = useFormSubmit(form, values =>
    signIn(deviceName =>
      publicApi.post('/auth/signup', {body: {...values, deviceName}}),
    ),
  );

  return (
    <Screen title="Create your account">
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="What your family calls you."
        schema="DisplayName"
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        isNew
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        label="Create account"
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Text variant="caption" className="text-center">
        Nobody sees your location until you choose to share it.
      </Text>
    </Screen>
  );
}
