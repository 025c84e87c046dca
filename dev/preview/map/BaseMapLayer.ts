import polyline from '@mapbox/polyline';
import L from 'leaflet';

import {devApi} from '../../simulator/devApi';

const PALETTES = {
  light: {land: '#E9EBEF', park: '#D3EBD3', water: '#BFDDF5', road: '#FFFFFF'},
  dark: {land: '#171C27', park: '#172E26', water: '#0E2440', road: '#2D3546'},
};

// In drawing order. A kind with a width is a line; the others are areas.
const FEATURE_STYLES = {
  park: {color: 'park', widthM: 0, minZoom: 0},
  water: {color: 'water', widthM: 0, minZoom: 0},
  serviceRoad: {color: 'road', widthM: 5, minZoom: 15},
  minorRoad: {color: 'road', widthM: 14, minZoom: 12},
  majorRoad: {color: 'road', widthM: 28, minZoom: 8},
} as const;

const TILE_SIZE_PX = 256;
const MIN_LINE_WIDTH_PX = 0.8;
const MAX_LINE_WIDTH_PX = 24;
// At zoom 0 and the latitudes of the contiguous United States.
const METERS_PER_PIXEL = 128_000;

type FeatureKind = keyof typeof FEATURE_STYLES;

/** Projected at zoom 0. */
interface Feature {
  points: L.Point[];
  bounds: L.Bounds;
}

interface FeatureGroup {
  kind: FeatureKind;
  features: Feature[];
}

function projectFeature(encodedPolyline: string): Feature {
  const points = polyline
    .decode(encodedPolyline)
    .map(point => L.CRS.EPSG3857.latLngToPoint(L.latLng(point), 0));
  return {points, bounds: L.bounds(points)};
}

async function fetchFeatureGroups(): Promise<FeatureGroup[]> {
  const {data} =
    await devApi.get<Partial<Record<FeatureKind, string[]>>>('/map');
  return (Object.keys(FEATURE_STYLES) as FeatureKind[]).map(kind => ({
    kind,
    features: (data[kind] ?? []).map(projectFeature),
  }));
}

let featureGroupsPromise: Promise<FeatureGroup[]> | undefined;

/** Draws the dev server's streets, water and parks into canvas tiles. */
export class BaseMapLayer extends L.GridLayer {
  readonly palette;

  constructor(colorScheme: keyof typeof PALETTES) {
    super();
    this.palette = PALETTES[colorScheme];
  }

  protected createTile(coordinates: L.Coords, onDone: L.DoneCallback) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX * window.devicePixelRatio;
    const context = canvas.getContext('2d')!;
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    context.lineCap = context.lineJoin = 'round';

    featureGroupsPromise ??= fetchFeatureGroups();
    featureGroupsPromise.then(groups => {
      groups
        .filter(group => coordinates.z >= FEATURE_STYLES[group.kind].minZoom)
        .forEach(group => this.drawGroup(context, coordinates, group));
      onDone(undefined, canvas);
    }, onDone);
    return canvas;
  }

  private drawGroup(
    context: CanvasRenderingContext2D,
    coordinates: L.Coords,
    {kind, features}: FeatureGroup,
  ) {
    const {color, widthM} = FEATURE_STYLES[kind];
    const scale = 2 ** coordinates.z;
    const origin = coordinates.multiplyBy(TILE_SIZE_PX);
    const tileBounds = L.bounds(
      origin.divideBy(scale),
      origin.add([TILE_SIZE_PX, TILE_SIZE_PX]).divideBy(scale),
    ).pad(MAX_LINE_WIDTH_PX / TILE_SIZE_PX);

    context.fillStyle = context.strokeStyle = this.palette[color];
    context.lineWidth = Math.min(
      MAX_LINE_WIDTH_PX,
      Math.max(MIN_LINE_WIDTH_PX, (widthM * scale) / METERS_PER_PIXEL),
    );
    for (const {points, bounds} of features) {
      if (!bounds.intersects(tileBounds)) {
        continue;
      }
      context.beginPath();
      for (const {x, y} of points) {
        context.lineTo(x * scale - origin.x, y * scale - origin.y);
      }
      if (widthM > 0) {
        context.stroke();
      } else {
        context.fill();
      }
    }
  }
}
