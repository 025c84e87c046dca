import {act, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';

import type {MapHandle} from '@/services/map';

import type {MapFrame} from '../conversions/map';
import {useMapHandle} from './useMapHandle';

const FRAME: MapFrame = {
  width: 390,
  height: 800,
  padding: {top: 0, right: 0, bottom: 0, left: 0},
};

function renderHandle(initialProps: MapFrame | null) {
  const ref = createRef<MapHandle>();
  const animateCamera = jest.fn();
  const mapRef = {current: {animateCamera}};
  const {rerender} = renderHook(
    (frame: MapFrame | null) => useMapHandle(ref, mapRef, frame),
    {initialProps},
  );
  return {ref, animateCamera, rerender};
}

it('applies an early request once the map is ready', () => {
  const {ref, animateCamera, rerender} = renderHandle(null);
  act(() => ref.current?.moveTo({lat: 1, lng: 2}, 12));

  rerender(FRAME);

  expect(animateCamera.mock.calls).toEqual([
    [{center: {latitude: 1, longitude: 2}, zoom: 12}],
  ]);
});

it('does not repeat a request when the frame changes', () => {
  const {ref, animateCamera, rerender} = renderHandle(FRAME);
  act(() => ref.current?.fitTo([{lat: 1, lng: 2}]));

  rerender({...FRAME, height: 400});

  expect(animateCamera).toHaveBeenCalledTimes(1);
});
