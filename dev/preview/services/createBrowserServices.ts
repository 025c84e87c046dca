import type {Services} from '@/services/Services';

import type {Simulator} from '../../simulator/createSimulator';
import {MapView} from '../map/MapView';
import {Marker} from '../map/Marker';
import {Circle, Polygon, Polyline} from '../map/shapes';
import {API_URL} from './apiProxy';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserPhotos} from './photos';
import {browserStorage} from './storage';
import {createHttpAdapter, createSocketService} from './transport';

export function createBrowserServices(simulator: Simulator): Services {
  return {
    ...simulator,
    apiUrl: API_URL,
    httpAdapter: createHttpAdapter(simulator.network),
    map: {MapView, Marker, Polyline, Polygon, Circle},
    photos: browserPhotos,
    socket: createSocketService(simulator.network),
    storage: browserStorage,
    DateTimePicker: BrowserDateTimePicker,
  };
}
