import {View} from 'react-native';

import type {Route, RouteKind} from '@/api/generated';
import {formatDuration} from '@/domain/formatTime';
import {formatDistance} from '@/domain/formatUnits';
import {listRouteTraits, ROUTE_LABELS} from '@/domain/routes';

import RouteOptionCard from './RouteOptionCard';

interface Props {
  routes: Route[];
  selectedKind: RouteKind;
  isDisabled?: boolean;
  onSelect(kind: RouteKind): void;
}

export default function RouteOptions({
  routes,
  selectedKind,
  isDisabled,
  onSelect,
}: Props) {
  return (
    <View role="radiogroup" aria-label="Routes" className="gap-2">
      {routes.map(route => (
        <RouteOptionCard
          key={route.kind}
          title={`${ROUTE_LABELS[route.kind]} · ${formatDuration(route.etaS)}`}
          subtitle={[
            formatDistance(route.distanceM),
            ...listRouteTraits(route),
          ].join(' · ')}
          safetyScore={route.safetyScore}
          isSelected={route.kind === selectedKind}
          isDisabled={isDisabled}
          onPress={() => onSelect(route.kind)}
        />
      ))}
    </View>
  );
}
