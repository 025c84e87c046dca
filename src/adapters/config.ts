import Config from 'react-native-config';

import {parseApiUrl} from './conversions/config';

export const API_URL = parseApiUrl(Config.API_URL);

export const HAS_MAPS_KEY = Boolean(Config.GOOGLE_MAPS_API_KEY);
