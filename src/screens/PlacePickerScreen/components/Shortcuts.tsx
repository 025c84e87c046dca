import HouseIcon from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import {View} from 'react-native';

import type {PlacePickerOptions} from '@/atoms/placePicker';
import ListRow from '@/components/ListRow';
import {getHome, type NamedPlace} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';

import CurrentLocationRow from './CurrentLocationRow';

interface Props {
  options: PlacePickerOptions;
  onSelect(place: NamedPlace): void;
  onOpenMap(): void;
}

export default function Shortcuts({options, onSelect, onOpenMap}: Props) {
  const home = getHome(useCurrentUser());
  return (
    <View>
      <CurrentLocationRow onSelect={onSelect} />
      {home && !options.isHomeHidden && (
        <ListRow
          icon={HouseIcon}
          title="Home"
          onPress={() => onSelect({name: 'Home', ...home})}
        />
      )}
      <ListRow icon={MapIcon} title="Choose on the map" onPress={onOpenMap} />
    </View>
  );
}
