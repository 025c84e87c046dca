import {createTestHike, createTrailPoint} from '@dev/testing/hikeFixtures';

import {buildGpxFile} from './buildGpxFile';

it('writes a segment for each part between losses of signal', () => {
  const points = [
    createTrailPoint(0, 10),
    createTrailPoint(20),
    createTrailPoint(900, -3.5),
  ];

  const {content} = buildGpxFile(createTestHike({points}));

  expect(content.split('\n').slice(2)).toEqual([
    '<trk><name>Cypress Loop</name>',
    '<trkseg>',
    '<trkpt lat="38.900000" lon="-77.030000"><ele>10.0</ele><time>2026-06-10T16:00:00.000Z</time></trkpt>',
    '<trkpt lat="38.900180" lon="-77.030000"><time>2026-06-10T16:00:20.000Z</time></trkpt>',
    '</trkseg>',
    '<trkseg>',
    '<trkpt lat="38.908085" lon="-77.030000"><ele>-3.5</ele><time>2026-06-10T16:15:00.000Z</time></trkpt>',
    '</trkseg>',
    '</trk></gpx>',
  ]);
});

it('keeps markup and control characters in a name from breaking the file', () => {
  const {content} = buildGpxFile(createTestHike({name: 'Ž & <b>\u0001🌲'}));

  expect(content).toContain('<name>Ž &#38; &#60;b&#62; 🌲</name>');
});
