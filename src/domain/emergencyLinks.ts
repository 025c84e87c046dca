import type {Coordinate} from '@/api/generated';
import type {DeviceService} from '@/services/device';
import type {Fix} from '@/services/location';

import {formatAge} from './formatTime';
import {DEVICE_REGION} from './locale';

// Mobile phones route 112 to the local emergency service in most other regions.
const DEFAULT_EMERGENCY_NUMBER = '112';

const EMERGENCY_NUMBERS: Record<string, string> = {
  AU: '000',
  BR: '190',
  CA: '911',
  CN: '110',
  GB: '999',
  JP: '110',
  MX: '911',
  NZ: '111',
  PH: '911',
  PR: '911',
  US: '911',
};

export function getEmergencyNumber(region = DEVICE_REGION): string {
  return EMERGENCY_NUMBERS[region ?? ''] ?? DEFAULT_EMERGENCY_NUMBER;
}

export function buildCallUrl(phone: string): string {
  return `tel:${normalizePhone(phone)}`;
}

export function buildSmsUrl(
  platform: DeviceService['platform'],
  phones: string[],
  text: string,
): string {
  const addresses = [...new Set(phones.map(normalizePhone))].join(',');
  const body = encodeURIComponent(text);
  return platform === 'ios'
    ? `sms://open?addresses=${addresses}&body=${body}`
    : `sms:${addresses}?body=${body}`;
}

export function buildMapUrl({lat, lng}: Coordinate): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}

export function formatSosText(name: string, fix: Fix | null): string {
  const request = `SOS from ${name}. I need help.`;
  if (!fix) {
    return request;
  }
  return `${request} My location ${formatAge(fix.timestampMs)}: ${buildMapUrl(fix)}`;
}

// In "+44 (0)20 …" the zero is dialed only without the country code.
function normalizePhone(phone: string): string {
  return phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}
