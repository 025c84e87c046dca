import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {type Control, useController} from 'react-hook-form';

import ClearableField from '@/components/ClearableField';
import PickerField from '@/components/PickerField';
import {usePlacePicker} from '@/hooks/usePlacePicker';

import type {EventFormValues} from '../formValues';

export default function PlaceField({
  control,
}: {
  control: Control<EventFormValues>;
}) {
  const {field} = useController({control, name: 'place'});
  const pickPlace = usePlacePicker();

  async function choosePlace() {
    const place = await pickPlace({
      title: 'Where is it?',
      initialPoint: field.value,
    });
    if (place) {
      field.onChange(place);
    }
  }

  return (
    <ClearableField
      hasValue={field.value !== null}
      clearLabel="Remove the place"
      onClear={() => field.onChange(null)}>
      <PickerField
        label="Place (optional)"
        hint="Your whole circle sees the event and its place."
        icon={MapPinIcon}
        valueText={field.value?.name}
        placeholder="Choose a place"
        onPress={choosePlace}
      />
    </ClearableField>
  );
}
