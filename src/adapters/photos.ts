import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import BlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';

import {ApiError, createUnreachableError} from '@/api/ApiError';
import type {PhotoService, RemoteImage} from '@/services/photos';

import NativePorchlight from '../../specs/NativePorchlight';
import {getFileName, toFilePath, toFileUri} from './conversions/files';
import {toPickedPhoto} from './conversions/photo';

const {fs} = BlobUtil;
const PHOTO_DIRECTORY = `${NativePorchlight.getDataDirectory()}/photos`;

// A quality below 1 forces re-encoding, so the server never receives HEIC.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
} as const;

export const photos: PhotoService = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const photo = toPickedPhoto(await launchPicker(PICKER_OPTIONS));
    return (
      photo && {
        ...photo,
        uri: await moveToPhotoDirectory(
          toFilePath(photo.uri),
          `${createUuid()}.jpg`,
        ),
      }
    );
  },

  async createUploadForm(fieldName, {uri, mimeType}) {
    const path = getCopyPath(uri);
    if (!(await fs.exists(path))) {
      throw new Error(`photo copy ${path} does not exist`);
    }
    const form = new FormData();
    form.append(fieldName, {
      uri: toFileUri(path),
      name: getFileName(uri),
      type: mimeType,
    });
    return form;
  },

  deleteCopy: ({uri}) => deleteIfExists(getCopyPath(uri)),
  deleteAllCopies: () => deleteIfExists(PHOTO_DIRECTORY),

  async saveToGallery(image) {
    const path = `${fs.dirs.CacheDir}/${createUuid()}.jpg`;
    try {
      await downloadImage(image, path);
      await addToGallery(path);
    } finally {
      await deleteIfExists(path);
    }
  },
};

/** Returns the URI of the copy. It can be repeated after the source has been moved. */
export async function moveToPhotoDirectory(
  sourcePath: string,
  fileName: string,
): Promise<string> {
  const path = getCopyPath(fileName);
  if (!(await fs.exists(PHOTO_DIRECTORY))) {
    await fs.mkdir(PHOTO_DIRECTORY);
  }
  if (!(await fs.exists(path))) {
    await fs.mv(sourcePath, path);
  }
  return toFileUri(path);
}

// iOS moves the app's container in an update, so only the file name of a stored URI stays valid.
function getCopyPath(uri: string): string {
  return `${PHOTO_DIRECTORY}/${getFileName(uri)}`;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function downloadImage(
  {uri, headers}: RemoteImage,
  path: string,
): Promise<void> {
  const response = await BlobUtil.config({path})
    .fetch('GET', uri, headers)
    .catch(() => Promise.reject(createUnreachableError()));
  const {status} = response.info();
  if (status !== 200) {
    throw new ApiError(status);
  }
}

async function addToGallery(path: string): Promise<void> {
  try {
    await CameraRoll.saveAsset(toFileUri(path), {type: 'photo'});
  } catch {
    throw new ApiError(400, {
      message:
        "The photo wasn't saved. Check that Porchlight may add photos in Settings.",
    });
  }
}
