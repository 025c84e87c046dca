import L from 'leaflet';
import {
  type CSSProperties,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import {DARK_COLORS} from '@/constants/theme';
import {useColors} from '@/hooks/useColors';
import type {MapViewProps} from '@/services/map';

import {BaseMapLayer} from './BaseMapLayer';
import {LeafletMapProvider} from './LeafletMapProvider';
import {MapCamera} from './MapCamera';
import {subscribeToPresses} from './subscribeToPresses';

const MAP_OPTIONS: L.MapOptions = {
  attributionControl: false,
  fadeAnimation: false,
  keyboard: false,
  maxZoom: 19,
  minZoom: 3,
  trackResize: false,
  zoomAnimation: false,
  zoomControl: false,
  zoomSnap: 0.25,
};

export function MapView(props: MapViewProps) {
  const {initialCenter, initialZoom, isInteractive = true} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const latestProps = useRef(props);
  const [camera] = useState(() => new MapCamera(initialCenter, initialZoom));
  const [loadedMap, setLoadedMap] = useState<L.Map | null>(null);
  const colorScheme =
    useColors().surface === DARK_COLORS.surface ? 'dark' : 'light';
  const baseLayer = useMemo(() => new BaseMapLayer(colorScheme), [colorScheme]);

  useImperativeHandle(props.ref, () => camera, [camera]);

  useLayoutEffect(() => {
    latestProps.current = props;
    camera.setPadding(props.padding);
  });

  useEffect(() => {
    const container = containerRef.current!;
    const map = L.map(container, MAP_OPTIONS);
    map.on('load', () => setLoadedMap(map));
    map.on('dragstart', () => latestProps.current.onDrag?.());
    map.on('moveend', () =>
      latestProps.current.onViewportChange?.(camera.getViewport(map)),
    );
    subscribeToPresses(
      map,
      () => latestProps.current.onPress?.(),
      point => latestProps.current.onLongPress?.(point),
    );
    const resizeObserver = new ResizeObserver(() => {
      const hasSize = container.clientWidth > 0 && container.clientHeight > 0;
      camera.setMap(hasSize ? map.invalidateSize() : null);
    });
    resizeObserver.observe(container);
    // The window's event precedes the observer's callback.
    window.addEventListener('resize', camera.repeatLastMovement);
    return () => {
      window.removeEventListener('resize', camera.repeatLastMovement);
      resizeObserver.disconnect();
      camera.setMap(null);
      map.remove();
    };
  }, [camera]);

  useEffect(() => {
    loadedMap?.addLayer(baseLayer);
    return () => {
      baseLayer.remove();
    };
  }, [baseLayer, loadedMap]);

  const style: CSSProperties = {
    position: 'absolute',
    inset: 0,
    // Keeps Leaflet's panes below the app's controls.
    zIndex: 0,
    background: baseLayer.palette.land,
    pointerEvents: isInteractive ? 'auto' : 'none',
  };

  return (
    <>
      <div
        ref={containerRef}
        role="group"
        aria-label={props.accessibilityLabel}
        style={style}
      />
      {loadedMap && (
        <LeafletMapProvider value={loadedMap}>
          {props.children}
        </LeafletMapProvider>
      )}
    </>
  );
}
