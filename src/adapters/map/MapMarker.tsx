import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {type MapMarker as NativeMarker, Marker} from 'react-native-maps';

import type {MarkerProps} from '@/services/map';

import {toLatLng} from '../conversions/map';

// Redrawing every frame is costly, so it lasts only long enough for layout and an avatar to load.
const REDRAW_DURATION_MS = 2000;

export default function MapMarker({
  position,
  accessibilityLabel,
  contentKey = '',
  anchorY = 0.5,
  zIndex,
  onPress,
  children,
}: MarkerProps) {
  const markerRef = useRef<NativeMarker>(null);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);

  useEffect(() => {
    // On Android, tracksViewChanges redraws only after a change of size.
    markerRef.current?.redraw();
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnKey(contentKey);
    }, REDRAW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setDrawnKey(null);
    };
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      anchor={{x: 0.5, y: anchorY}}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={drawnKey !== contentKey}
      onPress={() => onPress?.()}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
