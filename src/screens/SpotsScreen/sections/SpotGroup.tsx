import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import LockIcon from 'lucide-react-native/icons/lock';

import type {Place} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';

interface Props {
  title: string;
  places: Place[];
  onSelect(place: Place): void;
}

export default function SpotGroup({title, places, onSelect}: Props) {
  return places.length === 0 ? null : (
    <Section title={title}>
      {places.map(place => (
        <ListRow
          key={place.id}
          icon={place.circleId ? BookmarkIcon : LockIcon}
          title={place.name}
          subtitle={place.address}
          onPress={() => onSelect(place)}
        />
      ))}
    </Section>
  );
}
