import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {type Control, useController} from 'react-hook-form';

import FieldFrame from '@/components/FieldFrame';
import RadiusMap from '@/components/map/RadiusMap';
import PickerField from '@/components/PickerField';
import RadiusPicker from '@/components/RadiusPicker';
import {usePlacePicker} from '@/hooks/usePlacePicker';

import type {SpotFormValues} from '../formValues';

export default function AreaFields({
  control,
}: {
  control: Control<SpotFormValues>;
}) {
  const pickPlace = usePlacePicker();
  const {field: radius} = useController({control, name: 'radiusM'});
  const {field: position, fieldState} = useController({
    control,
    name: 'position',
    rules: {required: 'Choose where this Spot is.'},
  });

  async function pickPosition() {
    const picked = await pickPlace({
      title: 'Where is it?',
      initialPoint: position.value,
      isHomeHidden: true,
    });
    if (picked) {
      position.onChange(picked);
    }
  }

  return (
    <>
      <PickerField
        label="Location"
        icon={MapPinIcon}
        valueText={position.value?.name}
        placeholder="Search or drop a pin"
        error={fieldState.error?.message}
        onPress={pickPosition}
      />
      {position.value && (
        <>
          <RadiusMap
            name="this Spot"
            icon={BookmarkIcon}
            center={position.value}
            radiusM={radius.value}
          />
          <FieldFrame
            label="Radius"
            hint="Include the parking lot. A larger area gives more reliable alerts.">
            <RadiusPicker radiusM={radius.value} onChange={radius.onChange} />
          </FieldFrame>
        </>
      )}
    </>
  );
}
