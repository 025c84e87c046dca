import {USES_FAHRENHEIT, USES_MILES} from './locale';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

/** "350 ft", "1.9 mi", "24 mi"; or meters and kilometers. */
export function formatDistance(
  distanceM: number,
  usesMiles = USES_MILES,
): string {
  const [shortLimitM, shortUnitM, shortUnit, longUnitM, longUnit] = usesMiles
    ? [METERS_PER_MILE / 10, METERS_PER_FOOT, 'ft', METERS_PER_MILE, 'mi']
    : [995, 1, 'm', 1000, 'km'];
  if (distanceM < shortLimitM) {
    return `${Math.round(distanceM / shortUnitM / 10) * 10} ${shortUnit}`;
  }
  const value = distanceM / longUnitM;
  return `${value.toFixed(value < 9.95 ? 1 : 0)} ${longUnit}`;
}

export function formatElevation(
  heightM: number,
  usesMiles = USES_MILES,
): string {
  return usesMiles
    ? `${Math.round(heightM / METERS_PER_FOOT)} ft`
    : `${Math.round(heightM)} m`;
}

export function formatSpeed(speedMps: number, usesMiles = USES_MILES): string {
  const metersPerHour = speedMps * 3600;
  return usesMiles
    ? `${Math.round(metersPerHour / METERS_PER_MILE)} mph`
    : `${Math.round(metersPerHour / 1000)} km/h`;
}

export function formatTemperature(
  temperatureC: number,
  usesFahrenheit = USES_FAHRENHEIT,
): string {
  return usesFahrenheit
    ? `${Math.round(temperatureC * 1.8 + 32)}°F`
    : `${Math.round(temperatureC)}°C`;
}
