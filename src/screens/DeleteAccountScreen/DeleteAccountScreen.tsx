import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {useForm} from 'react-hook-form';

import PasswordField from '@/components/account/PasswordField';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {describeDeparture} from '@/domain/circle';
import {useCircle} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useRuntime} from '@/runtime/RuntimeProvider';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

export default function DeleteAccountScreen() {
  const runtime = useRuntime();
  const {api, storage} = useSession();
  const user = useCurrentUser();
  const circle = useCircle().data;
  const confirm = useConfirm();
  const form = useForm({defaultValues: {currentPassword: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, async body => {
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await api.post('/me/deletion', {body});
    await runtime.signOut();
    // The socket can close before the response arrives, which ends the session but keeps its data.
    storage.clear();
    showToast('Your account is deleted.');
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="emergency"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }>
      <Banner
        tone="danger"
        icon={TriangleAlertIcon}
        message="This can't be undone."
      />
      <Text>
        We'll delete your profile, Home, location history, messages, photos and
        everything else you saved. You'll no longer get your family's SOS
        alerts.
      </Text>
      {circle && <Text>{describeDeparture(circle, user)}</Text>}
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Password"
        hint="So we know it's you."
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
