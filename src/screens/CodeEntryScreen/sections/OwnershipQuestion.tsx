import EyeIcon from 'lucide-react-native/icons/eye';
import UserIcon from 'lucide-react-native/icons/user';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import type {UnconfirmedAccount} from '@/api/generated';
import PasswordField from '@/components/account/PasswordField';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ErrorBanner from '@/components/ErrorBanner';
import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {formatList} from '@/domain/formatText';
import {formatDayAndTime} from '@/domain/formatTime';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useFormSubmit} from '@/hooks/useFormSubmit';

interface Props {
  account: UnconfirmedAccount;
  initialPassword: string;
  onKeep(newPassword: string): Promise<void>;
  onDelete(): Promise<void>;
}

export default function OwnershipQuestion({
  account: {displayName, createdAt, recipientNames},
  initialPassword,
  onKeep,
  onDelete,
}: Props) {
  const form = useForm({defaultValues: {newPassword: initialPassword}});
  const {submit, isSubmitting, error} = useFormSubmit(form, ({newPassword}) =>
    onKeep(newPassword),
  );
  const deletion = useDestructiveAction({
    title: `Delete ${displayName}'s account?`,
    message:
      'Everything in it is deleted for good, and whoever uses it is signed out. Then you can create your own with this email.',
    confirmLabel: 'Delete it and start fresh',
    action: onDelete,
  });

  const footer = (
    <>
      <ErrorBanner error={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Not mine"
          variant="secondary"
          className="grow basis-32"
          isLoading={deletion.isPending}
          onPress={deletion.start}
        />
        <Button
          label="I created it"
          className="grow basis-32"
          isLoading={isSubmitting}
          onPress={submit}
        />
      </View>
    </>
  );
  return (
    <Screen
      title="Is this your account?"
      contentClassName="gap-4"
      footer={footer}>
      <Text className="text-muted">
        Its email was never confirmed, so someone else could have made it. Keep
        it only if you created it.
      </Text>
      <Card className="py-1">
        <ListRow
          icon={UserIcon}
          title={displayName}
          subtitle={`Created: ${formatDayAndTime(createdAt)}`}
        />
        {recipientNames.length > 0 && (
          <ListRow
            icon={EyeIcon}
            tone="moderate"
            title={formatList(recipientNames)}
            subtitle="Can get your location, through sharing or an SOS"
          />
        )}
      </Card>
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Any other phone on this account is signed out, and has no SOS or sharing until it signs in again."
        isNew
      />
    </Screen>
  );
}
