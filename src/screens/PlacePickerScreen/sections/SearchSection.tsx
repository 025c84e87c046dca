import {ScrollView, View} from 'react-native';

import type {PlacePickerOptions} from '@/atoms/placePicker';
import MapDataCredit from '@/components/map/MapDataCredit';
import Screen from '@/components/Screen';
import SearchField from '@/components/SearchField';
import type {NamedPlace} from '@/domain/geo';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';

import RecentPlaces from '../components/RecentPlaces';
import SavedPlaces from '../components/SavedPlaces';
import SearchResults from '../components/SearchResults';
import Shortcuts from '../components/Shortcuts';
import {useRecentPlaces} from '../hooks/useRecentPlaces';

interface Props {
  options: PlacePickerOptions;
  text: string;
  onChangeText(text: string): void;
  onSelect(place: NamedPlace): void;
  onOpenMap(): void;
}

export default function SearchSection({
  options,
  text,
  onChangeText,
  onSelect,
  onOpenMap,
}: Props) {
  const searchText = useDebouncedValue(text.trim());
  const {addPlace} = useRecentPlaces();

  function selectAndRecordPlace(place: NamedPlace) {
    addPlace(place);
    onSelect(place);
  }

  return (
    <Screen title={options.title} isScrollable={false}>
      <View className="px-5 pb-2">
        <SearchField
          placeholder="Address, place or intersection"
          value={text}
          onChange={onChangeText}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-5 pb-6">
        {searchText === '' ? (
          <>
            <Shortcuts
              options={options}
              onSelect={onSelect}
              onOpenMap={onOpenMap}
            />
            <SavedPlaces text={searchText} onSelect={onSelect} />
            <RecentPlaces onSelect={selectAndRecordPlace} />
          </>
        ) : (
          <>
            <SavedPlaces text={searchText} onSelect={onSelect} />
            <SearchResults
              text={searchText}
              onSelect={selectAndRecordPlace}
              onOpenMap={onOpenMap}
            />
          </>
        )}
        <MapDataCredit />
      </ScrollView>
    </Screen>
  );
}
