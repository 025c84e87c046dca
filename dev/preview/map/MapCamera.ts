import L from 'leaflet';

import type {Coordinate} from '@/api/generated';
import type {MapHandle, MapPadding, MapViewport} from '@/services/map';

const NO_PADDING: MapPadding = {top: 0, right: 0, bottom: 0, left: 0};
const MARKER_MARGIN_PX = 48;
const MAX_FIT_ZOOM = 16;
// Leaflet ignores a movement that starts during a zoom animation.
const MOVE_OPTIONS = {animate: false};

type Movement = (map: L.Map) => void;

/** Centers a Leaflet map on the part of it that `padding` leaves uncovered. */
export class MapCamera implements MapHandle {
  private map: L.Map | null = null;
  private padding = NO_PADDING;
  private pendingMovements: Movement[] = [];
  private lastMovement: Movement | null = null;

  constructor(initialCenter: Coordinate, initialZoom: number) {
    this.moveTo(initialCenter, initialZoom);
  }

  /** `map` is null while it has no size, as on a hidden screen. Movements then wait. */
  setMap(map: L.Map | null) {
    this.map = map;
    this.pendingMovements.splice(0).forEach(this.applyMovement);
  }

  /** After a change of the window's size, shows what a phone of that size would. */
  repeatLastMovement = () => {
    if (this.lastMovement) {
      this.pendingMovements.push(this.lastMovement);
    }
  };

  setPadding(padding = NO_PADDING) {
    this.padding = padding;
  }

  moveTo(center: Coordinate, zoom?: number) {
    this.applyMovement(map => {
      const targetZoom = zoom ?? map.getZoom();
      const point = map
        .project(center, targetZoom)
        .subtract(this.getCenterOffset());
      map.setView(map.unproject(point, targetZoom), targetZoom, MOVE_OPTIONS);
    });
  }

  fitTo(points: Coordinate[]) {
    if (points.length === 0) {
      return;
    }
    this.applyMovement(map => {
      const {top, right, bottom, left} = this.padding;
      const freeSize = map.getSize().subtract([left + right, top + bottom]);
      const margin = Math.min(MARKER_MARGIN_PX, freeSize.x / 4, freeSize.y / 4);
      map.fitBounds(L.latLngBounds(points), {
        ...MOVE_OPTIONS,
        maxZoom: MAX_FIT_ZOOM,
        // Padding that covers the whole map would make the zoom NaN.
        ...(margin > 0 && {
          paddingTopLeft: [left + margin, top + margin],
          paddingBottomRight: [right + margin, bottom + margin],
        }),
      });
    });
  }

  getViewport(map: L.Map): MapViewport {
    const {lat, lng} = map.containerPointToLatLng(
      map.getSize().divideBy(2).add(this.getCenterOffset()),
    );
    const bounds = map.getBounds();
    return {
      center: {lat, lng},
      zoom: map.getZoom(),
      bounds: {
        south: bounds.getSouth(),
        west: bounds.getWest(),
        north: bounds.getNorth(),
        east: bounds.getEast(),
      },
    };
  }

  private applyMovement = (movement: Movement) => {
    this.lastMovement = movement;
    if (this.map) {
      movement(this.map);
    } else {
      this.pendingMovements.push(movement);
    }
  };

  private getCenterOffset() {
    const {top, right, bottom, left} = this.padding;
    return L.point(left - right, top - bottom).divideBy(2);
  }
}
