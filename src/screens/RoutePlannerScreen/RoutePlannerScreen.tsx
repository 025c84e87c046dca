import {useAtomValue} from 'jotai';
import LocateIcon from 'lucide-react-native/icons/locate';
import PauseIcon from 'lucide-react-native/icons/pause';
import {useState} from 'react';

import {isPausedAtom} from '@/atoms/location';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PermissionBanner from '@/components/PermissionBanner';
import Screen from '@/components/Screen';
import type {NamedPlace} from '@/domain/geo';
import {usePermission} from '@/hooks/usePermission';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import {useRouteOrigin} from '@/hooks/useRouteOrigin';
import {useConfirm} from '@/modals/ConfirmProvider';
import type {StackScreenProps} from '@/navigation/types';

import Planner from './sections/Planner';

const PAUSED_TEXT = {
  title: 'Your location is paused',
  message:
    "Directions need to send it to Porchlight. Your circle still won't see it.",
};
const CONSENT_LABEL = 'Use my location for this trip';

export default function RoutePlannerScreen({
  route: {params},
}: StackScreenProps<'RoutePlanner'>) {
  const pickPlace = usePlacePicker();
  const confirm = useConfirm();
  const permission = usePermission('location');
  const fix = useRouteOrigin();
  const [chosenOrigin, setChosenOrigin] = useState<NamedPlace | null>(null);
  const [hasConsent, setHasConsent] = useState(false);
  const needsConsent = useAtomValue(isPausedAtom) && !hasConsent;
  const namedOrigin = params.origin ?? chosenOrigin;
  const origin = namedOrigin ?? (needsConsent ? null : fix);

  async function chooseOrigin() {
    setChosenOrigin(await pickPlace({title: 'Starting point'}));
  }

  // A trip replans from the phone's position, whichever starting point it was planned from.
  async function confirmLocationUse() {
    return (
      !needsConsent || confirm({...PAUSED_TEXT, confirmLabel: CONSENT_LABEL})
    );
  }

  if (origin) {
    // The key keeps the routes to a previous destination from showing under this one's name.
    return (
      <Planner
        key={JSON.stringify(params)}
        {...params}
        origin={origin}
        originName={namedOrigin?.name}
        confirmStart={confirmLocationUse}
      />
    );
  }
  return (
    <Screen
      title={params.destination.name}
      footer={
        <Button
          label="Choose a starting point"
          variant="secondary"
          onPress={chooseOrigin}
        />
      }>
      <PermissionBanner
        name="location"
        message="Allow location to get directions from where you are."
      />
      {needsConsent ? (
        <EmptyState
          icon={PauseIcon}
          {...PAUSED_TEXT}
          action={{
            label: CONSENT_LABEL,
            onPress: () => setHasConsent(true),
          }}
        />
      ) : (
        <EmptyState
          icon={LocateIcon}
          title={
            permission.isMissing
              ? 'Where are you starting?'
              : 'Finding your location…'
          }
          message="You can also plan from an address or a pin."
        />
      )}
    </Screen>
  );
}
