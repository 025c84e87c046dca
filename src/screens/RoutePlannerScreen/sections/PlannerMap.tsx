import {useNavigation} from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import FlagIcon from 'lucide-react-native/icons/flag';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Coordinate, Route, RouteKind} from '@/api/generated';
import IconButton from '@/components/IconButton';
import FittedMap from '@/components/map/FittedMap';
import IconMarker from '@/components/map/IconMarker';
import PersonMarker from '@/components/map/PersonMarker';
import {PANEL_OVERLAP} from '@/components/routes/MapPanel';
import RouteLine from '@/components/routes/RouteLine';
import type {NamedPlace} from '@/domain/geo';
import {decodePolyline} from '@/domain/polyline';
import {useCurrentUser} from '@/hooks/useCurrentUser';

interface Props {
  origin: Coordinate;
  destination: NamedPlace;
  routes: Route[];
  selectedKind: RouteKind;
  onSelect(kind: RouteKind): void;
}

export default function PlannerMap({
  origin,
  destination,
  routes,
  selectedKind,
  onSelect,
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const drawnKind =
    routes.find(route => route.kind === selectedKind)?.sameAs ?? selectedKind;
  const lines = routes
    .filter(route => !route.sameAs)
    .map(({kind, polyline}) => ({kind, points: decodePolyline(polyline)}));

  return (
    <View className="flex-1">
      <FittedMap
        accessibilityLabel={`Routes to ${destination.name}`}
        points={[origin, destination, ...lines.flatMap(line => line.points)]}
        padding={{top: insets.top, right: 0, bottom: PANEL_OVERLAP, left: 0}}>
        {lines.map(({kind, points}) => (
          <RouteLine
            key={kind}
            points={points}
            isSelected={kind === drawnKind}
            onPress={() => onSelect(kind)}
          />
        ))}
        <PersonMarker
          people={[{userId: user.id, name: user.displayName}]}
          position={origin}
          accessibilityLabel="Starting point"
        />
        <IconMarker
          icon={FlagIcon}
          position={destination}
          accessibilityLabel={destination.name}
        />
      </FittedMap>
      <View className="absolute left-4 pt-2" style={{top: insets.top}}>
        <IconButton
          variant="floating"
          icon={ChevronLeftIcon}
          label="Back"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}
