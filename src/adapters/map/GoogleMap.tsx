import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  type LayoutRectangle,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';

import type {MapViewProps} from '@/services/map';

import {
  computeViewport,
  toCoordinate,
  toNativeCamera,
} from '../conversions/map';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './mapStyles';
import {useMapHandle} from './useMapHandle';

const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

export default function GoogleMap({
  ref,
  accessibilityLabel,
  initialCenter,
  initialZoom,
  padding = NO_PADDING,
  isInteractive = true,
  onPress,
  onLongPress,
  onDrag,
  onViewportChange,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isDark = useColorScheme() === 'dark';
  const [initialCamera] = useState(() =>
    toNativeCamera({center: initialCenter, zoom: initialZoom}),
  );
  const [isLoaded, setIsLoaded] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const frame = isLoaded && layout ? {...layout, padding} : null;
  useMapHandle(ref, mapRef, frame);

  function reportViewport() {
    if (frame && onViewportChange) {
      mapRef.current
        ?.getCamera()
        .then(({center, zoom = initialZoom}) =>
          onViewportChange(
            computeViewport({center: toCoordinate(center), zoom}, frame),
          ),
        )
        .catch(console.warn);
    }
  }

  const handleFrameChange = useEffectEvent(reportViewport);
  useEffect(() => handleFrameChange(), [isLoaded, layout]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        initialCamera={initialCamera}
        mapPadding={padding}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsLoaded(true)}
        onPress={({nativeEvent}) =>
          nativeEvent.action !== 'marker-press' && onPress?.()
        }
        onLongPress={({nativeEvent}) =>
          onLongPress?.(toCoordinate(nativeEvent.coordinate))
        }
        onRegionChangeStart={(_region, {isGesture}) => isGesture && onDrag?.()}
        onRegionChangeComplete={reportViewport}>
        {children}
      </MapView>
    </View>
  );
}
