import LocateIcon from 'lucide-react-native/icons/locate';
import {useState} from 'react';

import EmptyState from '@/components/EmptyState';
import PermissionBanner from '@/components/PermissionBanner';
import Screen from '@/components/Screen';
import type {NamedPlace} from '@/domain/geo';
import {usePermission} from '@/hooks/usePermission';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import {useRouteOrigin} from '@/hooks/useRouteOrigin';
import type {StackScreenProps} from '@/navigation/types';

import Planner from './sections/Planner';

export default function RoutePlannerScreen({
  route: {params},
}: StackScreenProps<'RoutePlanner'>) {
  const pickPlace = usePlacePicker();
  const permission = usePermission('location');
  const fix = useRouteOrigin();
  const [chosenOrigin, setChosenOrigin] = useState<NamedPlace | null>(null);
  const origin = chosenOrigin ?? fix;

  if (origin) {
    // The key keeps the routes to a previous destination from showing under this one's name.
    return (
      <Planner
        key={JSON.stringify(params)}
        origin={origin}
        originName={chosenOrigin?.name}
        {...params}
      />
    );
  }
  return (
    <Screen title={params.destination.name}>
      <PermissionBanner
        name="location"
        message="Allow location to get directions from where you are."
      />
      <EmptyState
        icon={LocateIcon}
        title={
          permission.isMissing
            ? 'Where are you starting?'
            : 'Finding your location…'
        }
        message="You can also plan from an address or a pin."
        action={{
          label: 'Choose a starting point',
          onPress: async () =>
            setChosenOrigin(await pickPlace({title: 'Starting point'})),
        }}
      />
    </Screen>
  );
}
