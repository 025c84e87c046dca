import {useAtomValue} from 'jotai';

import type {Route, Trip} from '@/api/generated';
import {canReplanAtom} from '@/atoms/trip';
import Text from '@/components/Text';
import {useRouteOrigin} from '@/hooks/useRouteOrigin';
import Sheet from '@/modals/Sheet';

import PausedTripBanner from '../components/PausedTripBanner';
import RouteSwitcher from '../components/RouteSwitcher';

interface Props {
  trip: Trip;
  route: Route;
  onClose(): void;
}

export default function RouteSwitcherSheet({trip, route, onClose}: Props) {
  const origin = useRouteOrigin();
  const canReplan = useAtomValue(canReplanAtom);
  return (
    <Sheet title="Switch route" onClose={onClose}>
      {!canReplan && <PausedTripBanner />}
      {canReplan && origin && (
        <RouteSwitcher
          trip={trip}
          currentKind={route.kind}
          origin={origin}
          onSwitched={onClose}
        />
      )}
      {canReplan && !origin && (
        <Text className="text-muted">
          Other routes will show once your phone finds its location.
        </Text>
      )}
    </Sheet>
  );
}
