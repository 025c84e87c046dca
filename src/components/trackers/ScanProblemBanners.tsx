import {useAtomValue} from 'jotai';
import BluetoothOffIcon from 'lucide-react-native/icons/bluetooth-off';

import {bluetoothStateAtom} from '@/atoms/trackers';
import Banner from '@/components/Banner';
import PermissionBanner from '@/components/PermissionBanner';
import {usePermission} from '@/hooks/usePermission';
import {useServices} from '@/services/ServicesProvider';

const BLUETOOTH_PROBLEMS = {
  off: "Bluetooth is off, so Porchlight can't look for trackers.",
  unauthorized: 'Porchlight needs Bluetooth access to look for trackers.',
  unsupported: "This phone can't scan for Bluetooth trackers.",
};

export default function ScanProblemBanners() {
  const {permissions} = useServices();
  const bluetoothState = useAtomValue(bluetoothStateAtom);
  const hasLocation = !usePermission('location').isMissing;
  const isUnavailable = usePermission('bluetooth').status === 'unavailable';
  const state = isUnavailable ? 'unsupported' : bluetoothState;
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => permissions.openSettings('bluetooth'),
  };
  return (
    <>
      <PermissionBanner
        name="bluetooth"
        message={BLUETOOTH_PROBLEMS.unauthorized}
      />
      {state && state !== 'on' && (
        <Banner
          tone="moderate"
          icon={BluetoothOffIcon}
          message={BLUETOOTH_PROBLEMS[state]}
          action={state === 'unsupported' ? undefined : settingsAction}
        />
      )}
      <PermissionBanner
        name={hasLocation ? 'preciseLocation' : 'location'}
        message="Porchlight needs your precise location to tell which devices move with you."
      />
    </>
  );
}
