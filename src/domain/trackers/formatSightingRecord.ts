import dayjs from 'dayjs';

import {buildMapUrl} from '../emergencyLinks';
import {formatCount} from '../formatText';
import {TRACKER_LABELS} from './identifyDevice';
import {type DeviceTrack, listPlaces} from './sample';

export function describeTrack({samples}: DeviceTrack): string {
  const placeCount = listPlaces(samples).length;
  return `Seen ${formatCount(samples.length, 'time')} in ${formatCount(placeCount, 'place')}`;
}

/** A plain-text record for the police or an advocate. */
export function formatSightingRecord(tracks: DeviceTrack[]): string {
  const sections = tracks.map(track =>
    [
      `${TRACKER_LABELS[track.device.kind]}. ${describeTrack(track)}.`,
      ...track.samples.map(
        sample =>
          `${dayjs(sample.atMs).format('YYYY-MM-DD HH:mm Z')}  ${buildMapUrl(sample)}`,
      ),
    ].join('\n'),
  );
  return [
    'Bluetooth sightings recorded by Porchlight',
    "Each line is the time of a sighting and the phone's position.",
    ...sections,
  ].join('\n\n');
}
