import LocateIcon from 'lucide-react-native/icons/locate';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {type Control, useController} from 'react-hook-form';

import type {Waypoint} from '@/api/generated';
import ClearableField from '@/components/ClearableField';
import PickerField from '@/components/PickerField';
import {usePlacePicker} from '@/hooks/usePlacePicker';

import type {TripFormValues} from '../formValues';

export default function WaypointFields({
  control,
}: {
  control: Control<TripFormValues>;
}) {
  const origin = useController({control, name: 'origin'}).field;
  const destination = useController({control, name: 'destination'}).field;
  const pickPlace = usePlacePicker();

  async function chooseWaypoint(
    title: string,
    onChange: (waypoint: Waypoint) => void,
  ) {
    const place = await pickPlace({title});
    if (place) {
      onChange(place);
    }
  }

  return (
    <>
      <ClearableField
        hasValue={origin.value !== null}
        clearLabel="Start from where you are"
        onClear={() => origin.onChange(null)}>
        <PickerField
          label="From"
          icon={LocateIcon}
          valueText={origin.value?.name ?? 'Where you are'}
          onPress={() => chooseWaypoint('Starting point', origin.onChange)}
        />
      </ClearableField>
      <PickerField
        label="To"
        icon={MapPinIcon}
        valueText={destination.value.name}
        onPress={() => chooseWaypoint('Where to?', destination.onChange)}
      />
    </>
  );
}
