import dayjs from 'dayjs';

import type {Hike, HikePoint} from '@/api/generated';
import type {TextFile} from '@/services/linking';

import {getHikeTitle} from './getHikeTitle';
import {splitTrack} from './track';

/** GPX 1.1, with a new segment after each loss of signal. */
export function buildGpxFile({name, startedAt, points}: Hike): TextFile {
  const start = dayjs(startedAt);

  function formatPoint({lat, lng, altitudeM, elapsedS}: HikePoint): string {
    const elevation =
      altitudeM === null ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`;
    const time = start.add(elapsedS, 'second').toISOString();
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${elevation}<time>${time}</time></trkpt>`;
  }

  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Porchlight" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${escapeXml(getHikeTitle(name, startedAt))}</name>`,
    ...splitTrack(points).flatMap(segment => [
      '<trkseg>',
      ...segment.map(formatPoint),
      '</trkseg>',
    ]),
    '</trk></gpx>',
  ];
  return {
    name: `hike-${start.format('YYYY-MM-DD-HHmm')}.gpx`,
    mimeType: 'application/gpx+xml',
    content: lines.join('\n'),
  };
}

// XML cannot hold most control characters, even as references.
function escapeXml(text: string): string {
  return text
    .replace(/[^ -\ufffd]/g, ' ')
    .replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}
