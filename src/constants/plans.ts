import type {LucideIcon} from 'lucide-react-native';
import CarIcon from 'lucide-react-native/icons/car';
import CctvIcon from 'lucide-react-native/icons/cctv';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MountainIcon from 'lucide-react-native/icons/mountain';
import PlaneIcon from 'lucide-react-native/icons/plane';
import RadarIcon from 'lucide-react-native/icons/radar';
import RouteIcon from 'lucide-react-native/icons/route';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import UsersIcon from 'lucide-react-native/icons/users';

import type {Feature, PlanId} from '@/api/generated';

export const PLAN_NAMES: Record<PlanId, string> = {
  free: 'Free',
  core: 'Core',
  plus: 'Plus',
  family_core: 'Family Core',
  family_plus: 'Family Plus',
};

interface FeatureText {
  icon: LucideIcon;
  name: string;
  description: string;
}

/** Wording only. The server's catalog decides which plan has which feature. */
export const FEATURE_TEXTS: Record<Feature, FeatureText> = {
  location_sharing: {
    icon: UsersIcon,
    name: 'Live family map',
    description:
      "See who's home, who's driving and who's on the way. Everyone chooses who can see them.",
  },
  trackers: {
    icon: RadarIcon,
    name: 'Tracker detection',
    description:
      'Get a warning when a Bluetooth tag keeps turning up wherever you go, before it follows you home.',
  },
  member_scores: {
    icon: GaugeIcon,
    name: 'Family Worry Scores',
    description:
      'See the Worry Score around each person who shares their location with you.',
  },
  spots: {
    icon: MapPinIcon,
    name: 'Saved Spots',
    description:
      'Save school, work or practice, and hear when someone arrives or leaves.',
  },
  live_cameras: {
    icon: CctvIcon,
    name: 'Live road cameras',
    description: 'Look at the road ahead before you drive it.',
  },
  flights: {
    icon: PlaneIcon,
    name: 'Flight tracking',
    description:
      'Follow a flight and know when to leave for the pickup, even after a delay.',
  },
  trips: {
    icon: RouteIcon,
    name: 'Trips',
    description:
      'Compare times to leave, and look back at the path, distance and top speed of your drives.',
  },
  hikes: {
    icon: MountainIcon,
    name: 'Hikes',
    description:
      "Record your track without a signal. If you aren't back on time, your SOS contacts are told.",
  },
  car: {
    icon: CarIcon,
    name: 'Connected car',
    description:
      "See where you parked, your range and whether it's locked, and send it a destination.",
  },
  insights: {
    icon: SparklesIcon,
    name: 'AI Insights',
    description:
      "A daily briefing on the places you usually go, and a nudge when you're later than usual.",
  },
};
