import type L from 'leaflet';

import {createRequiredContext} from '@/utils/createRequiredContext';

export const [LeafletMapProvider, useLeafletMap] =
  createRequiredContext<L.Map>('LeafletMap');
