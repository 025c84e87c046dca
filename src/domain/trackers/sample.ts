import CheapRuler from 'cheap-ruler';

import type {Coordinate} from '@/api/generated';

import type {IdentifiedDevice} from './identifyDevice';

/** Positions farther apart than this are distinct places. */
export const PLACE_SEPARATION_M = 300;

export interface DetectedDevice extends Omit<IdentifiedDevice, 'identifier'> {
  /** A hash of the identifier. */
  deviceKey: string;
}

/** The result of one scan, which may be empty. */
export interface ScanSample extends Coordinate {
  atMs: number;
  devices: DetectedDevice[];
}

/** One device's sightings. */
export interface DeviceTrack {
  /** As last seen. */
  device: DetectedDevice;
  /** Oldest first. */
  samples: ScanSample[];
  firstSample: ScanSample;
  lastSample: ScanSample;
}

export function groupByDevice(samples: readonly ScanSample[]): DeviceTrack[] {
  const tracks = new Map<string, DeviceTrack>();
  for (const sample of samples) {
    for (const device of sample.devices) {
      const track = tracks.get(device.deviceKey);
      if (track) {
        track.device = device;
        track.lastSample = sample;
        track.samples.push(sample);
      } else {
        tracks.set(device.deviceKey, {
          device,
          samples: [sample],
          firstSample: sample,
          lastSample: sample,
        });
      }
    }
  }
  return [...tracks.values()];
}

export type DistanceFunction = (from: Coordinate, to: Coordinate) => number;

/** Returns a planar distance in meters, which is accurate near `origin` and needs no trigonometry. */
export function createDistanceFunction(origin: Coordinate): DistanceFunction {
  const ruler = new CheapRuler(origin.lat, 'meters');
  return (from, to) => ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Returns the first sample of each distinct place. */
export function listPlaces([first, ...others]: ScanSample[]): ScanSample[] {
  if (!first) {
    return [];
  }
  const places = [first];
  const measureM = createDistanceFunction(first);
  for (const sample of others) {
    if (places.every(place => measureM(place, sample) > PLACE_SEPARATION_M)) {
      places.push(sample);
    }
  }
  return places;
}
