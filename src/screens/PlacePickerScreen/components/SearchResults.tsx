import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import BuildingIcon from 'lucide-react-native/icons/building';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import {View} from 'react-native';

import {createPlaceSearchQuery} from '@/api/geocoding';
import {approximatePositionAtom} from '@/atoms/approximatePosition';
import {isPausedAtom} from '@/atoms/location';
import EmptyState from '@/components/EmptyState';
import ListRow from '@/components/ListRow';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {formatDistance} from '@/domain/formatUnits';
import {computeDistanceM, getHome, type NamedPlace} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useSession} from '@/runtime/SessionProvider';

const ICONS = {
  place: MapPinIcon,
  area: MapIcon,
  address: BuildingIcon,
  street: SignpostIcon,
  intersection: SignpostIcon,
};

const NO_MATCH_TEXT = {
  title: 'No places found',
  message: 'Check the spelling, or try a street nearby.',
};
const NO_MAP_DATA_TEXT = {
  title: "Search isn't set up yet",
  message: 'Porchlight has no addresses yet. You can still place a pin.',
};

interface Props {
  text: string;
  onSelect(place: NamedPlace): void;
  onOpenMap(): void;
}

export default function SearchResults({text, onSelect, onOpenMap}: Props) {
  const user = useCurrentUser();
  const position = useAtomValue(approximatePositionAtom);
  const isPaused = useAtomValue(isPausedAtom);
  const origin = (isPaused ? null : position) ?? getHome(user);
  const query = useQuery(createPlaceSearchQuery(useSession(), text, origin));

  if (query.data?.results.length === 0) {
    return (
      <EmptyState
        icon={SearchXIcon}
        {...(query.data.hasMapData ? NO_MATCH_TEXT : NO_MAP_DATA_TEXT)}
        action={{label: 'Choose on the map', onPress: onOpenMap}}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({results}) => (
        <View>
          {results.map(({kind, name, detail, ...point}, index) => (
            <ListRow
              key={index}
              icon={ICONS[kind]}
              title={name}
              subtitle={detail}
              trailing={
                position && (
                  <Text variant="caption">
                    {formatDistance(computeDistanceM(position, point))}
                  </Text>
                )
              }
              onPress={() =>
                onSelect({name, address: detail || undefined, ...point})
              }
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}
