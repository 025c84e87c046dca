import L from 'leaflet';
import {useEffect} from 'react';

import type {CircleProps, PolygonProps, PolylineProps} from '@/services/map';

import {useLeafletMap} from './LeafletMapProvider';

// Leaflet's own panes for shapes and markers are at 400 and 600.
const LINE_PANE_Z_INDEX = 450;

/** Shows `shape` until the next render replaces it. */
function useShape(shape: L.Path) {
  const map = useLeafletMap();
  useEffect(() => {
    shape.addTo(map);
    return () => {
      shape.remove();
    };
  }, [map, shape]);
}

function getAreaOptions(fillColor: string, strokeColor?: string) {
  return {
    fillColor,
    fillOpacity: 1,
    color: strokeColor,
    stroke: strokeColor !== undefined,
    weight: 2,
    interactive: false,
  };
}

// Leaflet orders the shapes of one pane by insertion, so each zIndex gets a pane.
function ensureLinePane(map: L.Map, zIndex: number) {
  const name = `line${zIndex}`;
  if (!map.getPane(name)) {
    map.createPane(name).style.zIndex = String(LINE_PANE_Z_INDEX + zIndex);
  }
  return name;
}

export function Polyline({
  points,
  color,
  width,
  isDashed,
  zIndex = 0,
  onPress,
}: PolylineProps) {
  const line = L.polyline(points, {
    color,
    weight: width,
    dashArray: isDashed ? [2 * width, 3 * width] : undefined,
    pane: ensureLinePane(useLeafletMap(), zIndex),
    interactive: onPress !== undefined,
    bubblingMouseEvents: false,
  });
  useShape(line.on('click', () => onPress?.()));
  return null;
}

export function Polygon({
  points,
  holes = [],
  fillColor,
  strokeColor,
}: PolygonProps) {
  useShape(
    L.polygon([points, ...holes], getAreaOptions(fillColor, strokeColor)),
  );
  return null;
}

export function Circle({center, radiusM, fillColor, strokeColor}: CircleProps) {
  const options = getAreaOptions(fillColor, strokeColor);
  useShape(L.circle(center, {...options, radius: radiusM}));
  return null;
}
