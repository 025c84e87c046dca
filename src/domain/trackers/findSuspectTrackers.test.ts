import {HOME} from '@dev/testing/fixtures';

import {evaluateFollowCheck} from './evaluateFollowCheck';
import {findSuspectTrackers} from './findSuspectTrackers';

/** One sample per distance north of Home, `intervalMin` apart, each with the same device. */
const createSamples = (distancesM, intervalMin = 10) =>
  distancesM.map((distanceM, index) => ({
    lat: HOME.lat + distanceM / 111_000,
    lng: HOME.lng,
    atMs: index * intervalMin * 60_000,
    devices: [{deviceKey: 'tag'}],
  }));

describe('findSuspectTrackers', () => {
  it.each([
    ['three places in 2 h', [5000, 5310, 5620], 60, 1],
    ['three places in over 2 h', [5000, 5310, 5620], 61, 0],
    ['places 290 m apart', [5000, 5290, 5580], 10, 0],
    ['two places visited repeatedly', [5000, 6000, 5000, 6000], 10, 0],
    ['two places and Home in 24 h', [9000, 5000, 0], 720, 1],
    ['two places and Home in over 24 h', [9000, 5000, 0], 721, 0],
    ['two places and 900 m from Home in 24 h', [9000, 5000, 900], 720, 1],
    ['one place and Home', [0, 5000, 0], 60, 0],
  ])('counts the suspects for %s', (_, distancesM, intervalMin, expected) => {
    const samples = createSamples(distancesM, intervalMin);

    expect(findSuspectTrackers(samples, HOME)).toHaveLength(expected);
  });
});

describe('evaluateFollowCheck', () => {
  it('lists a device seen in three samples across 300 m', () => {
    const {tracks} = evaluateFollowCheck(createSamples([0, 150, 310]));

    expect(tracks).toHaveLength(1);
  });

  it('omits a device that was left behind', () => {
    const samples = createSamples([0, 20, 40, 400]);
    samples[3].devices = [];

    expect(evaluateFollowCheck(samples)).toMatchObject({
      isConclusive: true,
      tracks: [],
    });
  });

  it.each([[[0, 400]], [[0, 200, 0, 200]]])(
    'is inconclusive for samples at %j m',
    distancesM => {
      const result = evaluateFollowCheck(createSamples(distancesM));

      expect(result.isConclusive).toBe(false);
    },
  );
});
