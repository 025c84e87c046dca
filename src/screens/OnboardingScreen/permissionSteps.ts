import type {LucideIcon} from 'lucide-react-native';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import CarIcon from 'lucide-react-native/icons/car';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';

import type {PermissionName, PermissionStatus} from '@/services/permissions';

export interface PermissionStepContent {
  name: PermissionName;
  prerequisite?: PermissionName;
  icon: LucideIcon;
  title: string;
  message: string;
  benefits: string[];
  actionLabel: string;
}

export const PERMISSION_STEPS: PermissionStepContent[] = [
  {
    name: 'location',
    icon: MapPinIcon,
    title: "See what's around you",
    message:
      'Porchlight needs your location to look out for you. You choose who else can see it.',
    benefits: [
      'Your Worry Score and storm warnings, for where you are',
      'Safer routes from here',
      'An SOS that tells your contacts where to find you',
    ],
    actionLabel: 'Allow location',
  },
  {
    name: 'backgroundLocation',
    // Android 11 and later ignore this request until foreground location is granted.
    prerequisite: 'location',
    icon: LocateFixedIcon,
    title: 'Stay covered when the app is closed',
    message: 'When your phone asks, choose "Always" or "Allow all the time".',
    benefits: [
      'Crash check-in works with your phone in your pocket',
      'Your pin stays current for the people you choose',
      'One tap pauses sharing, any time',
    ],
    actionLabel: 'Allow all the time',
  },
  {
    name: 'notifications',
    icon: BellRingIcon,
    title: 'Hear when it matters',
    message:
      "Without notifications, you'd only learn that someone needs help when you open the app.",
    benefits: [
      'SOS and crash alerts from your family',
      'Tornado and hurricane warnings',
      'Messages, arrivals and when to leave',
    ],
    actionLabel: 'Allow notifications',
  },
  {
    name: 'bluetooth',
    icon: BluetoothIcon,
    title: 'Spot unwanted trackers',
    message:
      'On a paid plan, Porchlight uses Bluetooth to notice tags that travel with you.',
    benefits: [
      'A warning before a tag follows you home',
      'What it finds stays on your phone',
    ],
    actionLabel: 'Allow Bluetooth',
  },
  {
    name: 'motion',
    icon: CarIcon,
    title: 'Get a check-in after a crash',
    message:
      "Your phone's motion sensors can feel a hard impact while you drive.",
    benefits: [
      "Porchlight asks if you're OK",
      'With no answer in 60 seconds, your SOS contacts are told where you are',
    ],
    actionLabel: 'Allow motion',
  },
];

/** Returns the first step that the user has not answered and that still has something to ask. */
export function findPendingStep(
  statuses: Partial<Record<PermissionName, PermissionStatus>>,
  answeredNames: PermissionName[],
): PermissionStepContent | undefined {
  return PERMISSION_STEPS.find(
    ({name, prerequisite}) =>
      !answeredNames.includes(name) &&
      statuses[name] !== 'granted' &&
      statuses[name] !== 'unavailable' &&
      (!prerequisite || statuses[prerequisite] === 'granted'),
  );
}
