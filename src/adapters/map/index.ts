import type {MapService} from '@/services/map';

import {HAS_MAPS_KEY} from '../config';
import GoogleMap from './GoogleMap';
import MapMarker from './MapMarker';
import {MapCircle, MapPolygon, MapPolyline} from './shapes';
import UnavailableMap from './UnavailableMap';

export const map: MapService = {
  // Mounting a Google map without a key crashes the app on both platforms.
  MapView: HAS_MAPS_KEY ? GoogleMap : UnavailableMap,
  Marker: MapMarker,
  Polyline: MapPolyline,
  Polygon: MapPolygon,
  Circle: MapCircle,
};
