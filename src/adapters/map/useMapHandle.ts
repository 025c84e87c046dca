import {
  type Ref,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import type MapView from 'react-native-maps';
import type {Camera} from 'react-native-maps';

import type {MapHandle} from '@/services/map';

import {
  computeFittingCamera,
  type MapFrame,
  toLatLng,
  toNativeCamera,
} from '../conversions/map';

interface CameraRequest {
  computeCamera(frame: MapFrame): Partial<Camera>;
}

/** Applies the latest camera request once `frame` is known, which is when the map is ready. */
export function useMapHandle(
  ref: Ref<MapHandle> | undefined,
  mapRef: RefObject<Pick<MapView, 'animateCamera'> | null>,
  frame: MapFrame | null,
): void {
  const [request, setRequest] = useState<CameraRequest | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(center, zoom) {
        const camera = {
          center: toLatLng(center),
          ...(zoom !== undefined && {zoom}),
        };
        setRequest({computeCamera: () => camera});
      },
      fitTo(points) {
        if (points.length > 0) {
          setRequest({
            computeCamera: readyFrame =>
              toNativeCamera(computeFittingCamera(points, readyFrame)),
          });
        }
      },
    }),
    [],
  );

  useEffect(() => {
    if (request && frame) {
      mapRef.current?.animateCamera(request.computeCamera(frame));
      setRequest(null);
    }
  }, [frame, mapRef, request]);
}
