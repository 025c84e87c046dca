import {Platform} from 'react-native';

import AndroidPicker from './AndroidPicker';
import IosPicker from './IosPicker';

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
