import type {LucideIcon} from 'lucide-react-native';
import ActivityIcon from 'lucide-react-native/icons/activity';
import BatteryFullIcon from 'lucide-react-native/icons/battery-full';
import BellIcon from 'lucide-react-native/icons/bell';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import ClockIcon from 'lucide-react-native/icons/clock';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MoonIcon from 'lucide-react-native/icons/moon';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';

import type {PermissionName} from '@/services/permissions';

export interface ItemText {
  title: string;
  description: string;
  icon: LucideIcon;
}

export const PERMISSION_TEXT: Record<PermissionName, ItemText> = {
  location: {
    title: 'Location',
    description: 'Tells your contacts where an SOS came from',
    icon: MapPinIcon,
  },
  preciseLocation: {
    title: 'Precise location',
    description: 'Leads help to your street, not just your area',
    icon: LocateFixedIcon,
  },
  backgroundLocation: {
    title: 'Location all the time',
    description: 'Detects a crash while the app is closed',
    icon: ClockIcon,
  },
  notifications: {
    title: 'Notifications',
    description: 'Alerts you to an SOS or a storm warning',
    icon: BellIcon,
  },
  criticalAlerts: {
    title: 'Critical alerts',
    description: 'Lets an SOS override Do Not Disturb',
    icon: MoonIcon,
  },
  bluetooth: {
    title: 'Bluetooth access',
    description: 'Finds trackers that follow you',
    icon: BluetoothIcon,
  },
  motion: {
    title: 'Motion',
    description: 'Senses the impact of a crash',
    icon: ActivityIcon,
  },
  unrestrictedBattery: {
    title: 'Unrestricted battery',
    description: 'Keeps battery optimization from stopping Porchlight',
    icon: BatteryFullIcon,
  },
  fullScreenAlerts: {
    title: 'Full-screen alerts',
    description: 'Asks if you are OK on the lock screen',
    icon: SmartphoneIcon,
  },
};
