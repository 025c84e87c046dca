import {useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';

import {placeRequestAtom} from '@/atoms/placePicker';
import type {NamedPlace} from '@/domain/geo';
import type {StackScreenProps} from '@/navigation/types';

import PinSection from './sections/PinSection';
import SearchSection from './sections/SearchSection';

export default function PlacePickerScreen({
  navigation,
  route: {params: options},
}: StackScreenProps<'PlacePicker'>) {
  const request = useAtomValue(placeRequestAtom);
  const [text, setText] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);

  useEffect(
    () => navigation.addListener('beforeRemove', () => request?.resolve(null)),
    [navigation, request],
  );

  function selectPlace(place: NamedPlace) {
    request?.resolve(place);
    navigation.goBack();
  }

  return isMapOpen ? (
    <PinSection
      options={options}
      onSelect={selectPlace}
      onOpenSearch={() => setIsMapOpen(false)}
    />
  ) : (
    <SearchSection
      options={options}
      text={text}
      onChangeText={setText}
      onSelect={selectPlace}
      onOpenMap={() => setIsMapOpen(true)}
    />
  );
}
