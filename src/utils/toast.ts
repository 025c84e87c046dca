import Toast from 'react-native-toast-message';

import {getErrorMessage} from '@/api/ApiError';

export function showToast(message: string): void {
  Toast.show({type: 'info', text1: message});
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
