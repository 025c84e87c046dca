import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import {createEmptyValues, toFormValues} from './formValues';
import {saveEvent} from './saveEvent';
import AttendeesField from './sections/AttendeesField';
import PeriodFields from './sections/PeriodFields';
import PlaceField from './sections/PlaceField';
import RepeatFields from './sections/RepeatFields';

export default function EventFormScreen({
  route: {params},
  navigation,
}: StackScreenProps<'EventForm'>) {
  const session = useSession();
  // One ID per form, so that saving again after a lost response creates no duplicate.
  const [newId] = useState(() => createUuid());
  const isEdit = 'event' in params;
  const isOneOccurrence = isEdit && params.scope === 'occurrence';
  const form = useForm({
    defaultValues: isEdit
      ? toFormValues(params.event)
      : createEmptyValues(params.date, session.userId),
  });
  const {control} = form;
  const {errors} = form.formState;
  // A picker cannot take the focus, so its own message may be scrolled out of view.
  const dateMessage = (errors.end ?? errors.repeatsUntil)?.message;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    await saveEvent(session, params, newId, values);
    if (isOneOccurrence) {
      // The Event screen below still shows the week that this save has replaced.
      navigation.dispatch({
        ...CommonActions.setParams({eventId: newId, occurrenceIndex: 0}),
        source: navigation.getState().routes.at(-2)?.key,
      });
    }
    leaveScreen();
  });
  return (
    <Screen
      title={isEdit ? 'Edit event' : 'New event'}
      contentClassName="gap-4"
      footer={
        <>
          <ErrorBanner error={error} />
          {dateMessage ? <Banner tone="danger" message={dateMessage} /> : null}
          <Button label="Save" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      <TextField
        control={control}
        name="title"
        label="Title"
        schema="EventTitle"
        returnKeyType="done"
      />
      <PlaceField control={control} />
      <AttendeesField control={control} />
      <PeriodFields control={control} />
      {!isOneOccurrence && <RepeatFields control={control} />}
      <TextField
        control={control}
        name="notes"
        label="Notes (optional)"
        schema="EventNotes"
        multiline
        textAlignVertical="top"
        className="max-h-36 min-h-24"
      />
    </Screen>
  );
}
