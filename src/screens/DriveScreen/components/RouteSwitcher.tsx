import {useMutation, useQuery} from '@tanstack/react-query';

import type {RouteKind, Trip} from '@/api/generated';
import {createRoutePlanQuery} from '@/api/routes';
import {latestFixAtom} from '@/atoms/location';
import {replanTrip} from '@/background/trip/tripActions';
import ErrorBanner from '@/components/ErrorBanner';
import RouteOptions from '@/components/routes/RouteOptions';
import RoutePlanView from '@/components/routes/RoutePlanView';
import {type Origin, toOriginFields} from '@/domain/routes';
import {useSession} from '@/runtime/SessionProvider';

interface Props {
  trip: Trip;
  currentKind: RouteKind;
  origin: Origin;
  onSwitched(): void;
}

/** Compares the three routes from the car's position, not from where the trip began. */
export default function RouteSwitcher({
  trip: {destLat, destLng},
  currentKind,
  origin,
  onSwitched,
}: Props) {
  const session = useSession();
  const query = useQuery(
    createRoutePlanQuery(session, {
      ...toOriginFields(origin),
      destLat,
      destLng,
    }),
  );
  const change = useMutation({
    mutationFn: (kind: RouteKind) =>
      replanTrip(session, session.store.get(latestFixAtom) ?? origin, kind),
  });

  return (
    <RoutePlanView query={query}>
      <ErrorBanner error={change.error} />
      <RouteOptions
        routes={query.data?.routes ?? []}
        selectedKind={change.isPending ? change.variables : currentKind}
        isDisabled={change.isPending}
        onSelect={kind => change.mutate(kind, {onSuccess: onSwitched})}
      />
    </RoutePlanView>
  );
}
