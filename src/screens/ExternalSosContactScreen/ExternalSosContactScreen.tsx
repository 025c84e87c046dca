import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';

import {setSosContacts} from '@/api/sos';
import PhoneField from '@/components/account/PhoneField';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

export default function ExternalSosContactScreen({
  route,
}: StackScreenProps<'ExternalSosContact'>) {
  const {contact} = route.params;
  const session = useSession();
  // A second attempt after a lost response saves the same contact.
  const [id] = useState(() => contact?.id ?? generateUuid());
  const form = useForm({
    defaultValues: {name: '', email: '', phone: '', ...contact},
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const {submit, isSubmitting, error} = useFormSubmit(
    form,
    async ({name, email, phone}) => {
      const contacts = await session.api.put('/sos/contacts/external/{id}', {
        path: {id},
        body: {name, phone, email: email.trim() || undefined},
      });
      setSosContacts(session, contacts);
      leaveScreen();
    },
  );
  const removal = useDestructiveAction({
    title: 'Remove this contact?',
    message:
      'They will no longer be alerted, and their links will stop working.',
    confirmLabel: 'Remove',
    action: async () => {
      const contacts = await session.api.delete('/sos/contacts/external/{id}', {
        path: {id},
      });
      setSosContacts(session, contacts);
      leaveScreen();
    },
  });

  return (
    <Screen
      title={contact ? 'Edit contact' : 'New contact'}
      footer={
        <Button label="Save" isLoading={isSubmitting} onPress={submit} />
      }>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        schema="DisplayName"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        hint="Porchlight emails them your alert. Let them know you added them."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
        autoComplete="off"
      />
      <PhoneField
        control={form.control}
        label="Phone"
        hint="For a text from your phone when there's no data connection."

        autoComplete="off"
      />
      <ErrorBanner error={error} />
      {contact && (
        <Button
          label="Remove contact"
          variant="destructive"
          isCompact
          isLoading={removal.isPending}
          onPress={removal.start}
        />
      )}
    </Screen>
  );
}
