import Supercluster from 'supercluster';

import type {Coordinate} from '@/api/generated';

import type {LocatedPerson} from './people';

// Beyond this zoom, GPS error alone would separate people who are in one building.
const MAX_SEPARATING_ZOOM = 18;
const CLUSTER_OPTIONS = {radius: 72, extent: 256, maxZoom: MAX_SEPARATING_ZOOM};

export interface PersonCluster {
  center: Coordinate;
  people: LocatedPerson[];
  /** The zoom at which the cluster splits, or null if its people are in one place. */
  expansionZoom: number | null;
}

/** Groups the people whose pins would overlap at `zoom`. */
export function clusterPeople(people: LocatedPerson[], zoom: number) {
  const index = new Supercluster<{person: LocatedPerson}, object>(
    CLUSTER_OPTIONS,
  ).load(
    people.map(person => ({
      type: 'Feature',
      properties: {person},
      geometry: {
        type: 'Point',
        coordinates: [person.location.lng, person.location.lat],
      },
    })),
  );
  const features = index.getClusters(
    [-180, -90, 180, 90],
    Math.min(zoom, MAX_SEPARATING_ZOOM),
  );

  const individuals: LocatedPerson[] = [];
  const clusters: PersonCluster[] = [];
  for (const {geometry, properties} of features) {
    if ('person' in properties) {
      individuals.push(properties.person);
      continue;
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    const leaves = index.getLeaves(properties.cluster_id, people.length);
    const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
    clusters.push({
      center: {lat, lng},
      people: people.filter(person =>
        leaves.some(leaf => leaf.properties.person === person),
      ),
      expansionZoom: splitZoom <= MAX_SEPARATING_ZOOM ? splitZoom : null,
    });
  }
  return {individuals, clusters};
}
