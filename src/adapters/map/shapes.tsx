import {useMemo} from 'react';
import {Circle, Polygon, Polyline} from 'react-native-maps';

import type {CircleProps, PolygonProps, PolylineProps} from '@/services/map';

import {computeDashPattern, toLatLng} from '../conversions/map';
import {device} from '../device';

const OUTLINE_WIDTH = 2;

function getOutlineProps(strokeColor: string | undefined) {
  return strokeColor
    ? {strokeColor, strokeWidth: OUTLINE_WIDTH}
    : {strokeColor: 'transparent', strokeWidth: 0};
}

export function MapPolyline({
  points,
  color,
  width,
  isDashed,
  zIndex,
  onPress,
}: PolylineProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      // Neither platform can remove a dash pattern from a line.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={
        isDashed ? computeDashPattern(points, device.platform) : undefined
      }
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={() => onPress?.()}
    />
  );
}

export function MapPolygon({
  points,
  holes,
  fillColor,
  strokeColor,
}: PolygonProps) {
  const geometry = useMemo(
    () => ({
      coordinates: points.map(toLatLng),
      holes: holes?.map(hole => hole.map(toLatLng)),
    }),
    [holes, points],
  );
  return (
    <Polygon
      {...geometry}
      fillColor={fillColor}
      {...getOutlineProps(strokeColor)}
    />
  );
}

export function MapCircle({
  center,
  radiusM,
  fillColor,
  strokeColor,
}: CircleProps) {
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      {...getOutlineProps(strokeColor)}
    />
  );
}
