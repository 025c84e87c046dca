import dayjs from 'dayjs';
import TrashIcon from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {refetchResource} from '@/api/queryCache';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import {createFormValues, toDraft} from './formValues';
import DepartureFields from './sections/DepartureFields';
import WaypointFields from './sections/WaypointFields';

export default function PlannedTripScreen({
  navigation,
  route: {params},
}: StackScreenProps<'PlannedTrip'>) {
  const {api, queryClient} = useSession();
  const isNew = params.id === undefined;
  // One ID per form, so that saving again after a lost response creates no duplicate.
  const [id] = useState(() => params.id ?? createUuid());
  const form = useForm({defaultValues: createFormValues(params)});
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function returnToList() {
    await refetchResource(queryClient, 'plannedTrips');
    leaveScreen();
  }

  function openPlanner() {
    const {departAt, ...waypoints} = toDraft(form.getValues());
    navigation.navigate('RoutePlanner', {
      ...waypoints,
      departAt: dayjs().isBefore(departAt) ? departAt : undefined,
    });
  }

  const {submit, isSubmitting, error} = useFormSubmit(form, values =>
    api
      .put('/planned-trips/{id}', {path: {id}, body: toDraft(values)})
      .then(returnToList),
  );
  const deletion = useDestructiveAction({
    title: 'Delete this trip?',
    message: 'It comes off your planned trips.',
    confirmLabel: 'Delete',
    action: () =>
      api.delete('/planned-trips/{id}', {path: {id}}).then(returnToList),
  });
  return (
    <Screen
      title={isNew ? 'Plan a trip' : 'Planned trip'}
      contentClassName="gap-4"
      headerTrailing={
        !isNew && (
          <IconButton
            icon={TrashIcon}
            label="Delete trip"
            isDisabled={deletion.isPending}
            onPress={deletion.start}
          />
        )
      }
      footer={
        <>
          <ErrorBanner error={error} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="See routes"
              variant="secondary"
              className="grow basis-32"
              onPress={openPlanner}
            />
            <Button
              label="Save"
              className="grow basis-32"
              isLoading={isSubmitting}
              onPress={submit}
            />
          </View>
        </>
      }>
      <WaypointFields control={form.control} />
      <DepartureFields control={form.control} />
    </Screen>
  );
}
