import BookmarkIcon from 'lucide-react-native/icons/bookmark';

import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import type {NamedPlace} from '@/domain/geo';
import {toNamedPlace} from '@/domain/places';
import {usePlaces} from '@/hooks/usePlaces';

interface Props {
  /** Empty text matches every Spot. */
  text: string;
  onSelect(place: NamedPlace): void;
}

export default function SavedPlaces({text, onSelect}: Props) {
  const places = usePlaces().filter(({name}) =>
    name.toLowerCase().includes(text.toLowerCase()),
  );
  return places.length === 0 ? null : (
    <Section title="Spots">
      {places.map(place => (
        <ListRow
          key={place.id}
          icon={BookmarkIcon}
          title={place.name}
          subtitle={place.address}
          onPress={() => onSelect(toNamedPlace(place))}
        />
      ))}
    </Section>
  );
}
