import type {ImagePickerResponse} from 'react-native-image-picker';

import {ApiError} from '@/api/ApiError';
import type {LocalPhoto} from '@/services/photos';

const PICKER_MESSAGES = {
  camera_unavailable: "The camera isn't available right now.",
  permission: 'Allow Porchlight to use the camera in Settings, then try again.',
  others: "That photo couldn't be opened. Try another one.",
};

/** Returns the picker's temporary file, or null if the user cancelled. */
export function toPickedPhoto({
  errorCode,
  assets,
}: ImagePickerResponse): LocalPhoto | null {
  if (errorCode) {
    throw new ApiError(400, {
      code: errorCode,
      message: PICKER_MESSAGES[errorCode],
    });
  }
  const [asset] = assets ?? [];
  if (!asset?.uri) {
    return null;
  }
  const {uri, type = 'image/jpeg', fileSize = 0, width = 0, height = 0} = asset;
  // iOS reports image/jpg, which is not a registered type.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return {uri, mimeType, sizeBytes: fileSize, width, height};
}
