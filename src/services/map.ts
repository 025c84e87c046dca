import type {ComponentType, ReactNode, Ref} from 'react';

import type {Coordinate} from '@/api/generated';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapViewport {
  center: Coordinate;
  /** Web Mercator level: 15 shows streets. */
  zoom: number;
  bounds: MapBounds;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Calls made before the map is ready take effect once it is. */
export interface MapHandle {
  moveTo(center: Coordinate, zoom?: number): void;
  /** Shows all `points` with a margin for markers, at zoom 16 at most. */
  fitTo(points: Coordinate[]): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialCenter: Coordinate;
  initialZoom: number;
  /** The edges that other views cover. The camera centers on the rest. */
  padding?: MapPadding;
  /** False for a preview that ignores touches. */
  isInteractive?: boolean;
  onPress?(): void;
  onLongPress?(point: Coordinate): void;
  /** The user, not the app, moved the map. */
  onDrag?(): void;
  /** Called when the map is ready and after each movement. */
  onViewportChange?(viewport: MapViewport): void;
  children?: ReactNode;
}

export interface MarkerProps {
  position: Coordinate;
  accessibilityLabel: string;
  /** The phone draws `children` into a bitmap, and again whenever this value changes. */
  contentKey?: string;
  /** The fraction of the content's height that lies above `position`. Defaults to 0.5. */
  anchorY?: number;
  zIndex?: number;
  onPress?(): void;
  children: ReactNode;
}

export interface PolylineProps {
  points: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex?: number;
  onPress?(): void;
}

/** Colors are `#RRGGBB` or `#RRGGBBAA`. Without `strokeColor` there is no outline. */
interface ShapeProps {
  fillColor: string;
  strokeColor?: string;
}

export interface PolygonProps extends ShapeProps {
  points: Coordinate[];
  holes?: Coordinate[][];
}

export interface CircleProps extends ShapeProps {
  center: Coordinate;
  radiusM: number;
}

/** All but `MapView` must be rendered inside one. */
export interface MapService {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
  Polygon: ComponentType<PolygonProps>;
  Circle: ComponentType<CircleProps>;
}
