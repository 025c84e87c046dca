import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {refetchResource} from '@/api/queryCache';
import CodeField from '@/components/account/CodeField';
import ResendCodeButton from '@/components/account/ResendCodeButton';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

export default function ConfirmEmailScreen({
  navigation,
}: StackScreenProps<'ConfirmEmail'>) {
  const {api, queryClient} = useSession();
  const {email} = useCurrentUser();
  const form = useForm({defaultValues: {code: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, async body => {
    await api.post('/me/email-confirmation', {body});
    await refetchResource(queryClient, 'currentUser');
    showToast('Your email is confirmed.');
    navigation.goBack();
  });

  return (
    <Screen title="Confirm your email">
      <Text className="text-muted">
        A code is on its way to <Text variant="label">{email}</Text>. It works
        for 10 minutes.
      </Text>
      <CodeField control={form.control} onSubmitEditing={submit} />
      <ErrorBanner error={error} />
      <View className="gap-2">
        <Button label="Confirm" isLoading={isSubmitting} onPress={submit} />
        <ResendCodeButton
          email={email}
          onSent={() => form.resetField('code')}
        />
      </View>
    </Screen>
  );
}
