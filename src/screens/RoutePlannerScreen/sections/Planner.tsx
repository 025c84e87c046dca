import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import CloudSunRainIcon from 'lucide-react-native/icons/cloud-sun-rain';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import {useState} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {createRoutePlanQuery} from '@/api/routes';
import {preferredRouteKindAtom} from '@/atoms/trip';
import {startTrip} from '@/background/trip/tripActions';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import IconButton from '@/components/IconButton';
import ConditionsSheet from '@/components/routes/ConditionsSheet';
import MapPanel from '@/components/routes/MapPanel';
import RouteAlertBanner from '@/components/routes/RouteAlertBanner';
import RouteOptions from '@/components/routes/RouteOptions';
import RoutePlanView from '@/components/routes/RoutePlanView';
import Text from '@/components/Text';
import {formatDayAndTime} from '@/domain/formatTime';
import {type Origin, toOriginFields} from '@/domain/routes';
import type {RoutingParams} from '@/navigation/routes/routing';
import {useSession} from '@/runtime/SessionProvider';

import SendToCarButton from '../components/SendToCarButton';
import PlannerMap from './PlannerMap';

type Props = Omit<RoutingParams['RoutePlanner'], 'origin'> & {
  origin: Origin;
  originName?: string;
  confirmStart(): Promise<boolean>;
};

export default function Planner({
  origin,
  originName,
  destination,
  departAt,
  isEvacuation,
  confirmStart,
}: Props) {
  const session = useSession();
  const navigation = useNavigation();
  const [preferredKind, setPreferredKind] = useAtom(preferredRouteKindAtom);
  const [areConditionsOpen, setAreConditionsOpen] = useState(false);
  const request = {
    ...toOriginFields(origin),
    destLat: destination.lat,
    destLng: destination.lng,
    ignoresCrime: isEvacuation,
  };
  const query = useQuery(createRoutePlanQuery(session, {...request, departAt}));
  const routes =
    query.data?.routes.slice(0, isEvacuation ? 1 : undefined) ?? [];
  const kind = isEvacuation ? 'fastest' : preferredKind;
  const selectedRoute = routes.find(route => route.kind === kind);

  const start = useMutation({
    mutationFn: () =>
      startTrip(session, {
        ...request,
        id: createUuid(),
        kind,
        destName: destination.name,
      }),
  });
  const openDrive = () => navigation.dispatch(StackActions.replace('Drive'));
  async function handleStart() {
    if (await confirmStart()) {
      start.mutate(undefined, {onSuccess: openDrive});
    }
  }
  const startControls = (
    <>
      <ErrorBanner error={start.error} />
      <Button
        label={departAt ? 'Start now' : 'Start'}
        icon={NavigationIcon}
        isLoading={start.isPending}
        onPress={handleStart}
      />
    </>
  );

  return (
    <View className="flex-1 bg-fill">
      <PlannerMap
        origin={origin}
        destination={destination}
        routes={routes}
        selectedKind={kind}
        onSelect={setPreferredKind}
      />
      <MapPanel maxHeight="70%" footer={selectedRoute && startControls}>
        <View className="-mr-2 flex-row items-center">
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2} className="text-xl">
              {destination.name}
            </Text>
            <Text variant="caption">
              {departAt ? formatDayAndTime(departAt) : 'Leaving now'}
              {originName ? ` from ${originName}` : ''} · typical traffic
            </Text>
          </View>
          <SendToCarButton destination={destination} />
          {selectedRoute && (
            <IconButton
              icon={CloudSunRainIcon}
              color="primary"
              label="Along the way"
              onPress={() => setAreConditionsOpen(true)}
            />
          )}
        </View>
        <RouteAlertBanner segments={selectedRoute?.segments ?? []} />
        <RoutePlanView query={query}>
          <RouteOptions
            routes={routes}
            selectedKind={kind}
            onSelect={setPreferredKind}
          />
          {isEvacuation && (
            <Text variant="caption">
              Evacuation traffic can be much slower. Follow officials and road
              signs.
            </Text>
          )}
        </RoutePlanView>
      </MapPanel>
      {areConditionsOpen && query.data && selectedRoute && (
        <ConditionsSheet
          route={selectedRoute}
          sources={query.data.sources}
          plannedAt={query.dataUpdatedAt || Date.now()}
          departAt={departAt}
          onClose={() => setAreConditionsOpen(false)}
        />
      )}
    </View>
  );
}
