import TrashIcon from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {refetchResource} from '@/api/queryCache';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import IconButton from '@/components/IconButton';
import OptionalDateField from '@/components/OptionalDateField';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import AssigneeField from './components/AssigneeField';

export default function TaskFormScreen({route}: StackScreenProps<'TaskForm'>) {
  const {task} = route.params;
  const {api, queryClient} = useSession();
  // One ID per form, so that saving again after a lost response creates no duplicate.
  const [id] = useState(() => task?.id ?? createUuid());
  const form = useForm({
    defaultValues: {
      title: task?.title ?? '',
      assigneeId: task?.assigneeId ?? null,
      due: task?.due ?? null,
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function returnToList() {
    await refetchResource(queryClient, 'tasks');
    leaveScreen();
  }

  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    await api.put('/tasks/{id}', {
      path: {id},
      body: {
        title: values.title,
        assigneeId: values.assigneeId ?? undefined,
        due: values.due ?? undefined,
      },
    });
    await returnToList();
  });
  const deletion = useDestructiveAction({
    title: 'Delete this task?',
    message: "It comes off everyone's list.",
    confirmLabel: 'Delete',
    action: () => api.delete('/tasks/{id}', {path: {id}}).then(returnToList),
  });
  return (
    <Screen
      title={task ? 'Edit task' : 'New task'}
      headerTrailing={
        task && (
          <IconButton
            icon={TrashIcon}
            label="Delete task"
            isDisabled={deletion.isPending}
            onPress={deletion.start}
          />
        )
      }
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      <TextField
        control={form.control}
        name="title"
        label="Task"
        schema="TaskTitle"
        autoFocus={!task}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="assigneeId"
        render={({field, fieldState}) => (
          <AssigneeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <OptionalDateField
        control={form.control}
        name="due"
        label="Due date (optional)"
        clearLabel="Remove the due date"
      />
    </Screen>
  );
}
