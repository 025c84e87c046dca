import type {LucideIcon} from 'lucide-react-native';
import CloudLightningIcon from 'lucide-react-native/icons/cloud-lightning';
import CloudRainIcon from 'lucide-react-native/icons/cloud-rain';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import ThermometerSunIcon from 'lucide-react-native/icons/thermometer-sun';
import TornadoIcon from 'lucide-react-native/icons/tornado';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WindIcon from 'lucide-react-native/icons/wind';

const ICONS_BY_NAME: [RegExp, LucideIcon][] = [
  [/tornado/i, TornadoIcon],
  [/hurricane|tropical|typhoon|wind|gale/i, WindIcon],
  [/thunderstorm/i, CloudLightningIcon],
  [/flood|surge/i, CloudRainIcon],
  [/winter|blizzard|snow|\bice\b|freez|frost|cold/i, SnowflakeIcon],
  [/heat/i, ThermometerSunIcon],
];

export function getStormIcon(stormName: string): LucideIcon {
  const match = ICONS_BY_NAME.find(([pattern]) => pattern.test(stormName));
  return match?.[1] ?? TriangleAlertIcon;
}
