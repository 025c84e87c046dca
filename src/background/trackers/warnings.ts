import {getCurrentUser} from '@/api/currentUser';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {dismissedDeviceKeysAtom, suspectTrackersAtom} from '@/atoms/trackers';
import {
  findWarningStage,
  type WarningStage,
} from '@/domain/trackers/findWarningStage';
import {TRACKER_LABELS} from '@/domain/trackers/identifyDevice';
import type {DetectedDevice, ScanSample} from '@/domain/trackers/sample';
import type {Session} from '@/runtime/Session';

// Under a day, so that the next evening's way home is warned again.
const REPEAT_DELAY_MS = 20 * 60 * 60_000;

const WARNING_TEXTS: Record<WarningStage, {title: string; advice: string}> = {
  following: {
    title: 'A tracker may be following you',
    advice: 'Tap to see where, and what to do.',
  },
  nearHome: {
    title: "A tracker is with you, and you're almost Home",
    advice:
      'Stop somewhere public first, so it does not give away your address.',
  },
  home: {
    title: 'A tracker may have followed you Home',
    advice: 'Tap to see what to do now.',
  },
};

const recentWarningsAtom = createPersistedAtom<
  {deviceKey: string; stage: WarningStage; atMs: number}[]
>('recentTrackerWarnings', []);

/** Notifies once per stage for each suspect in `sample`, the latest scan. */
export function displayWarnings(session: Session, sample: ScanSample): void {
  const {store} = session;
  const dismissedKeys = store.get(dismissedDeviceKeysAtom);
  for (const track of store.get(suspectTrackersAtom)) {
    const {deviceKey} = track.device;
    const stage =
      track.lastSample === sample &&
      !dismissedKeys.includes(deviceKey) &&
      findWarningStage(track, getCurrentUser(session));
    if (stage) {
      displayUnlessRecent(session, track.device, stage);
    }
  }
}

function displayUnlessRecent(
  {services, store}: Session,
  {deviceKey, kind}: DetectedDevice,
  stage: WarningStage,
): void {
  const atMs = Date.now();
  const warnings = store
    .get(recentWarningsAtom)
    .filter(warning => atMs - warning.atMs < REPEAT_DELAY_MS);
  if (
    warnings.some(
      other => other.deviceKey === deviceKey && other.stage === stage,
    )
  ) {
    return;
  }
  store.set(recentWarningsAtom, [...warnings, {deviceKey, stage, atMs}]);
  const {title, advice} = WARNING_TEXTS[stage];
  services.notifications
    .display({
      id: `tracker-${deviceKey}`,
      channel: 'warnings',
      title,
      body: `${TRACKER_LABELS[kind]}, seen with you in several places. ${advice}`,
      data: {url: `porchlight://trackers/${deviceKey}`},
    })
    .catch(console.warn);
}
