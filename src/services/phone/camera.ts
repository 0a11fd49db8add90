import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../../../domain/protocol/errors';
import type { Camera, PickedFile } from '../../types/device';
import { requestCameraPermission } from './cameraPermission';
import { openLocalFile } from './localFile';

const LONG_EDGE_PIXELS = 2000;

const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The library resizes only when both limits are set.
  maxWidth: LONG_EDGE_PIXELS,
  maxHeight: LONG_EDGE_PIXELS,
  quality: 0.8,
};

async function openAsset({ uri, fileName, type }: Asset): Promise<PickedFile> {
  if (!uri) {
    throw new AppError('fileCorrupt', 'The image picker returned an asset without a uri');
  }
  return openLocalFile({ uri, name: fileName ?? 'receipt.jpg', mime: normalizeMime(type) });
}

/** On iOS the library reports JPEG as image/jpg, which is not a registered MIME type. */
function normalizeMime(type: string | undefined): string {
  return !type || type === 'image/jpg' ? 'image/jpeg' : type;
}

export const camera: Camera = {
  async takePhoto() {
    // launchCamera does not prompt: without the permission Android fails and iOS shows no preview.
    if (!(await requestCameraPermission())) {
      throw new AppError('cameraPermissionDenied', 'The camera permission is not granted');
    }
    const { assets, errorCode, errorMessage } = await launchCamera({
      ...IMAGE_OPTIONS,
      presentationStyle: 'fullScreen',
    });
    if (errorCode) {
      throw new AppError(
        errorCode === 'permission' ? 'cameraPermissionDenied' : 'cameraUnavailable',
        `launchCamera failed: ${errorMessage ?? errorCode}`,
      );
    }
    const asset = assets?.[0];
    return asset ? openAsset(asset) : null;
  },

  async pickPhotos(maxCount) {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      ...IMAGE_OPTIONS,
      selectionLimit: maxCount,
      // Makes iOS transcode HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new AppError('fileCorrupt', `launchImageLibrary failed: ${errorMessage ?? errorCode}`);
    }
    return Promise.all((assets ?? []).map(openAsset));
  },
};
