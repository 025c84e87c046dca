import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';

import {isPausedAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import InstantFields from '@/components/InstantFields';
import Section from '@/components/Section';
import {useRouteOrigin} from '@/hooks/useRouteOrigin';

import DepartureComparison from '../components/DepartureComparison';
import type {TripFormValues} from '../formValues';

export default function DepartureFields({
  control,
}: {
  control: Control<TripFormValues>;
}) {
  const {field, fieldState} = useController({control, name: 'departAt'});
  const [chosenOrigin, destination] = useWatch({
    control,
    name: ['origin', 'destination'],
  });
  const fix = useRouteOrigin();
  const isPaused = useAtomValue(isPausedAtom);
  const origin = chosenOrigin ?? (isPaused ? null : fix);
  // Only the pickers move the comparison, so that its rows stay in place when one is chosen.
  const [centerTime, setCenterTime] = useState(field.value);
  return (
    <>
      <InstantFields
        label="Departure"
        hasTime
        value={field.value}
        error={fieldState.error?.message}
        onChange={time => {
          field.onChange(time);
          setCenterTime(time);
        }}
      />
      <Section
        title="Compare times"
        description="In typical traffic. Safety 10 is the safest.">
        {origin ? (
          // With this key, previous rows stay on screen only while the user's own position changes.
          <DepartureComparison
            key={JSON.stringify([chosenOrigin, destination, centerTime])}
            request={{
              originLat: origin.lat,
              originLng: origin.lng,
              destLat: destination.lat,
              destLng: destination.lng,
              departAt: centerTime.toISOString(),
            }}
            selectedTime={field.value}
            onSelect={field.onChange}
          />
        ) : (
          <Banner
            message={`${isPaused ? 'Your location is paused' : "We don't know where you are"}. Choose a starting point under From.`}
          />
        )}
      </Section>
    </>
  );
}
