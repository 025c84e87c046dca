import {type PropsWithChildren, useEffect, useRef} from 'react';

import type {Coordinate} from '@/api/generated';
import type {MapHandle, MapViewProps} from '@/services/map';
import {useServices} from '@/services/ServicesProvider';

const INITIAL_ZOOM = 15;

interface Props extends Pick<
  MapViewProps,
  'accessibilityLabel' | 'isInteractive' | 'padding'
> {
  points: Coordinate[];
}

/** A map that keeps `points` in view. It fills its parent, and renders nothing without points. */
export default function FittedMap({
  points,
  ...mapProps
}: PropsWithChildren<Props>) {
  const {MapView} = useServices().map;
  const mapRef = useRef<MapHandle>(null);
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];

  useEffect(() => {
    mapRef.current?.fitTo([
      {lat: south, lng: west},
      {lat: north, lng: east},
    ]);
  }, [south, west, north, east]);

  return points[0] ? (
    <MapView
      ref={mapRef}
      initialCenter={points[0]}
      initialZoom={INITIAL_ZOOM}
      {...mapProps}
    />
  ) : null;
}
