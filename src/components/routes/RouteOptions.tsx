import {View} from 'react-native';

import type {Route, RouteKind} from '@/api/generated';
import Badge from '@/components/Badge';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {formatDuration} from '@/domain/formatTime';
import {formatDistance} from '@/domain/formatUnits';
import {getRiskLevel} from '@/domain/riskLevel';
import {listRouteTraits, ROUTE_LABELS} from '@/domain/routes';
import {mergeClasses} from '@/utils/mergeClasses';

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
        <Touchable
          key={route.kind}
          role="radio"
          aria-checked={route.kind === selectedKind}
          disabled={isDisabled}
          onPress={() => onSelect(route.kind)}
          className={mergeClasses(
            'flex-row items-center gap-2 rounded-xl',
            route.kind === selectedKind
              ? 'border-2 border-primary bg-surface px-[13px] py-[9px]'
              : 'border border-border bg-surface px-3.5 py-2.5',
          )}>
          <View className="flex-1">
            <Text variant="label">
              {ROUTE_LABELS[route.kind]} · {formatDuration(route.etaS)}
            </Text>
            <Text variant="caption">
              {[
                formatDistance(route.distanceM),
                ...listRouteTraits(route),
              ].join(' · ')}
            </Text>
          </View>
          {route.safetyScore === null ? (
            <Badge label="No crime data" tone="muted" />
          ) : (
            <Badge
              label={`Safety ${route.safetyScore}`}
              tone={getRiskLevel(11 - route.safetyScore).tone}
            />
          )}
        </Touchable>
      ))}
    </View>
  );
}
