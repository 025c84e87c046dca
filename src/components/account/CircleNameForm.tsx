import {useForm} from 'react-hook-form';

import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';

interface Props {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSave(
    values: {name: string},
    leaveScreen: ReturnType<typeof useDiscardGuard>,
  ): Promise<void>;
}

export default function CircleNameForm({
  title,
  submitLabel,
  initialName = '',
  onSave,
}: Props) {
  const form = useForm({defaultValues: {name: initialName}});
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const {submit, isSubmitting, error} = useFormSubmit(form, values =>
    onSave(values, leaveScreen),
  );
  return (
    <Screen
      title={title}
      footer={
        <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
      }>
      <TextField
        control={form.control}
        name="name"
        label="Circle name"
        hint="Everyone you invite will see it."
        placeholder="Our family"
        schema="CircleName"
        autoFocus
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
