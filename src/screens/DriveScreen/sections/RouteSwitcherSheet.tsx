import type {Route, Trip} from '@/api/generated';
import Text from '@/components/Text';
import {useRouteOrigin} from '@/hooks/useRouteOrigin';
import Sheet from '@/modals/Sheet';

import RouteSwitcher from '../components/RouteSwitcher';

interface Props {
  trip: Trip;
  route: Route;
  onClose(): void;
}

export default function RouteSwitcherSheet({trip, route, onClose}: Props) {
  const origin = useRouteOrigin();
  return (
    <Sheet title="Switch route" onClose={onClose}>
      {origin ? (
        <RouteSwitcher
          trip={trip}
          currentKind={route.kind}
          origin={origin}
          onSwitched={onClose}
        />
      ) : (
        <Text className="text-muted">
          Other routes will show once your phone finds its location.
        </Text>
      )}
    </Sheet>
  );
}
