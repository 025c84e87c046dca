import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import {type PlacePickerOptions, placeRequestAtom} from '@/atoms/placePicker';
import type {NamedPlace} from '@/domain/geo';

/** Returns a function that opens the picker. It resolves null if the user goes back. */
export function usePlacePicker() {
  const navigation = useNavigation();
  const setRequest = useSetAtom(placeRequestAtom);
  return (options: PlacePickerOptions) =>
    new Promise<NamedPlace | null>(resolve => {
      setRequest({resolve});
      navigation.navigate('PlacePicker', options);
    });
}
