import type {LatLng} from 'react-native-maps';

import type {Coordinate} from '@/api/generated';
import {computeDistanceM} from '@/domain/geo';
import type {DeviceService} from '@/services/device';
import type {MapPadding, MapViewport} from '@/services/map';

const TILE_SIZE = 256;
const MAX_FIT_ZOOM = 16;
const MARKER_MARGIN = 48;
const DASH_LENGTH_PX = 16;
const DASH_COUNT = 25;

export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

/** In points. The camera's center is the center of the area inside `padding`. */
export interface MapFrame {
  width: number;
  height: number;
  padding: MapPadding;
}

export function toLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

export function toCoordinate({latitude, longitude}: LatLng): Coordinate {
  return {lat: latitude, lng: longitude};
}

export function toNativeCamera({center, zoom}: MapCamera) {
  return {center: toLatLng(center), zoom, heading: 0, pitch: 0};
}

/** The library's `fitToCoordinates` has no zoom limit, so a single point would fill the screen. */
export function computeFittingCamera(
  points: Coordinate[],
  frame: MapFrame,
): MapCamera {
  const lats = points.map(({lat}) => lat);
  const lngs = points.map(({lng}) => lng);
  const topLeft = projectPoint({
    lat: Math.max(...lats),
    lng: Math.min(...lngs),
  });
  const bottomRight = projectPoint({
    lat: Math.min(...lats),
    lng: Math.max(...lngs),
  });
  const {width, height} = getInnerSize(frame);
  // A small preview keeps at least half of its size for the points.
  const computeZoom = (size: number, span: number) =>
    Math.log2(
      Math.max(size - 2 * MARKER_MARGIN, size / 2, 1) / (span * TILE_SIZE),
    );
  return {
    center: unprojectPoint(
      (topLeft.x + bottomRight.x) / 2,
      (topLeft.y + bottomRight.y) / 2,
    ),
    zoom: Math.min(
      MAX_FIT_ZOOM,
      computeZoom(width, bottomRight.x - topLeft.x),
      computeZoom(height, bottomRight.y - topLeft.y),
    ),
  };
}

/** The library's region leaves out the padding, where the map still shows between the controls. */
export function computeViewport(
  {center, zoom}: MapCamera,
  frame: MapFrame,
): MapViewport {
  const {x, y} = projectPoint(center);
  const worldSize = TILE_SIZE * 2 ** zoom;
  const innerSize = getInnerSize(frame);
  const left = x - (innerSize.width / 2 + frame.padding.left) / worldSize;
  const top = y - (innerSize.height / 2 + frame.padding.top) / worldSize;
  const {lat: north, lng: west} = unprojectPoint(left, top);
  const {lat: south, lng: east} = unprojectPoint(
    left + frame.width / worldSize,
    top + frame.height / worldSize,
  );
  return {center, zoom, bounds: {south, west, north, east}};
}

/** Android measures dashes in pixels. iOS uses meters, so its dashes scale with the line. */
export function computeDashPattern(
  points: Coordinate[],
  platform: DeviceService['platform'],
): number[] {
  if (platform === 'android') {
    return [DASH_LENGTH_PX, DASH_LENGTH_PX];
  }
  const lengthM = points.reduce(
    (sumM, point, index) =>
      sumM + computeDistanceM(points[index - 1] ?? point, point),
    0,
  );
  const dashLengthM = Math.max(1, Math.round(lengthM / DASH_COUNT / 2));
  return [dashLengthM, dashLengthM];
}

function getInnerSize({width, height, padding}: MapFrame) {
  return {
    width: width - padding.left - padding.right,
    height: height - padding.top - padding.bottom,
  };
}

// Web Mercator, with the world as the unit square.
function projectPoint({lat, lng}: Coordinate) {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectPoint(x: number, y: number): Coordinate {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (Math.min(Math.max(x, 0), 1) - 0.5) * 360,
  };
}
