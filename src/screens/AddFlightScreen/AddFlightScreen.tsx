import dayjs from 'dayjs';
import {Controller, useForm} from 'react-hook-form';

import {refetchResource} from '@/api/queryCache';
import Button from '@/components/Button';
import DateTimeField from '@/components/DateTimeField';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {formatIsoDate} from '@/domain/calendar';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useFormSubmit} from '@/hooks/useFormSubmit';
import {useSession} from '@/runtime/SessionProvider';

export default function AddFlightScreen() {
  const {api, queryClient} = useSession();
  const form = useForm({defaultValues: {number: '', date: new Date()}});
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const {submit, isSubmitting, error} = useFormSubmit(form, async values => {
    await api.post('/flights', {
      body: {number: values.number, date: formatIsoDate(values.date)},
    });
    await refetchResource(queryClient, 'flights');
    leaveScreen();
  });
  return (
    <Screen
      title="Add a flight"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label="Track this flight"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <TextField
        control={form.control}
        name="number"
        label="Flight number"
        hint="As on the ticket, like UA 123."
        schema="FlightNumber"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="date"
        render={({field, fieldState}) => (
          <DateTimeField
            mode="date"
            label="Departure date"
            hint="For an overnight flight, the day it takes off."
            minimumDate={dayjs().subtract(1, 'day').startOf('day').toDate()}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
