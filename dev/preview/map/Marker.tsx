import L from 'leaflet';
import {type CSSProperties, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {MarkerProps} from '@/services/map';

import {useLeafletMap} from './LeafletMapProvider';

// Leaflet adds a marker's y coordinate in pixels to its offset.
const Z_INDEX_STEP = 10_000;

export function Marker({
  position: {lat, lng},
  accessibilityLabel,
  anchorY = 0.5,
  zIndex = 0,
  onPress,
  children,
}: MarkerProps) {
  const map = useLeafletMap();
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const icon = L.divIcon({html: container, className: '', iconSize: [0, 0]});
    return L.marker({lat, lng}, {icon, keyboard: false});
  });

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.off('click').on('click', () => onPress?.());
  }, [marker, onPress]);

  useEffect(() => {
    marker.setLatLng({lat, lng}).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lng, zIndex]);

  const style: CSSProperties = {
    position: 'absolute',
    width: 'max-content',
    transform: `translate(-50%, ${-100 * anchorY}%)`,
    pointerEvents: onPress ? 'auto' : 'none',
  };

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={style}>
      {children}
    </div>,
    container,
  );
}
