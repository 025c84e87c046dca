import {getCurrentUser} from '@/api/currentUser';
import {
  dismissedDeviceKeysAtom,
  scanSamplesAtom,
  suspectTrackersAtom,
} from '@/atoms/trackers';
import {getHome} from '@/domain/geo';
import {
  findSuspectTrackers,
  HOME_WINDOW_MS,
} from '@/domain/trackers/findSuspectTrackers';
import type {ScanSample} from '@/domain/trackers/sample';
import type {Session} from '@/runtime/Session';

const KEY_PREFIX = 'scanSamples/';
const SUSPECT_RETENTION_MS = 14 * 24 * 60 * 60_000;
const MAX_SIGHTING_COUNT = 50_000;

export function loadSamples(session: Session): void {
  const {storage} = session;
  const samples = storage
    .listKeys(KEY_PREFIX)
    .flatMap(key => storage.readJson<ScanSample>(key) ?? [])
    .sort((a, b) => a.atMs - b.atMs);
  publishSamples(session, samples);
}

export function appendSample(session: Session, sample: ScanSample): void {
  session.storage.writeJson(KEY_PREFIX + sample.atMs, sample);
  publishSamples(session, [...session.store.get(scanSamplesAtom), sample]);
}

function publishSamples(session: Session, samples: ScanSample[]): void {
  const home = getHome(getCurrentUser(session));
  session.store.set(suspectTrackersAtom, findSuspectTrackers(samples, home));
  session.store.set(scanSamplesAtom, pruneSamples(session, samples));
}

// The rules need a day of sightings. Beyond that only those of suspects stay, as evidence.
function pruneSamples(session: Session, samples: ScanSample[]): ScanSample[] {
  const {storage, store} = session;
  const evidenceKeys = new Set(
    store.get(suspectTrackersAtom).map(track => track.device.deviceKey),
  );
  store.get(dismissedDeviceKeysAtom).forEach(key => evidenceKeys.delete(key));
  let newerSightingCount = samples.reduce(
    (count, sample) => count + sample.devices.length,
    0,
  );

  return samples.flatMap(sample => {
    const ageMs = Date.now() - sample.atMs;
    newerSightingCount -= sample.devices.length;
    if (ageMs <= HOME_WINDOW_MS && newerSightingCount < MAX_SIGHTING_COUNT) {
      return sample;
    }
    const devices = sample.devices.filter(({deviceKey}) =>
      evidenceKeys.has(deviceKey),
    );
    if (devices.length === 0 || ageMs > SUSPECT_RETENTION_MS) {
      storage.removeItem(KEY_PREFIX + sample.atMs);
      return [];
    }
    if (devices.length < sample.devices.length) {
      storage.writeJson(KEY_PREFIX + sample.atMs, {...sample, devices});
    }
    return {...sample, devices};
  });
}
