import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';

import {savePlace} from '@/api/places';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import ToggleRow from '@/components/ToggleRow';
import {useCircle} from '@/hooks/useCircle';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackParams} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import {createFormValues} from '../formValues';
import AreaFields from './AreaFields';

export default function SpotForm(params: StackParams['SpotEditor']) {
  const session = useSession();
  const canShare = useCircle().data !== null;
  // A second attempt after a lost response saves the same Spot.
  const [id] = useState(() => params.place?.id ?? generateUuid());
  const form = useForm({defaultValues: createFormValues(params)});
  const {field: sharing} = useController({
    control: form.control,
    name: 'isShared',
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const {submit, isSubmitting, error} = useFormSubmit(
    form,
    async ({name, position, radiusM, isShared}) => {
      const {lat, lng} = position!;
      await savePlace(session, id, {
        name,
        lat,
        lng,
        radiusM,
        isShared: isShared && canShare,
      });
      leaveScreen();
    },
  );
  // A picker cannot take the focus, so its own message may be behind the keyboard.
  const isPositionMissing = form.formState.errors.position !== undefined;
  const footer = (
    <>
      <ErrorBanner error={error} />
      {isPositionMissing && (
        <Banner tone="danger" message="This Spot needs a location." />
      )}
      <Button label="Save" isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen
      title={params.place ? 'Edit Spot' : 'New Spot'}
      footer={footer}
      contentClassName="gap-3">
      <TextField
        control={form.control}
        name="name"
        label="Name"
        schema="PlaceName"
        placeholder="School, work, practice"
        autoCapitalize="words"
        autoComplete="off"
      />
      {canShare && (
        <ToggleRow
          title="Share with your circle"
          subtitle={
            sharing.value
              ? 'Everyone sees it and gets its alerts'
              : 'Only you see it and get its alerts'
          }
          value={sharing.value}
          onChange={sharing.onChange}
        />
      )}
      <AreaFields control={form.control} />
    </Screen>
  );
}
