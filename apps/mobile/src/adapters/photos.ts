import { ApiError, MAX_PHOTO_BYTES } from '@rootling/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Photos } from '../services/interfaces';

/** The server reads a photo at this size, so more pixels would only slow the upload. */
const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITIES = [0.85, 0.5];

export const photos: Photos = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] }).catch((error: Error) => {
      throw new ApiError('invalid_image', error.message);
    });
    if (!assets?.[0]) return 'cancelled';
    const { uri, width, height } = assets[0];
    if (!width || !height) throw new ApiError('invalid_image', `The picked file measures ${width} by ${height} pixels`);
    return { uri, width, height };
  },

  async prepareUpload(photo, { left, top, right, bottom }) {
    const width = Math.max(1, Math.floor((right - left) * photo.width));
    const height = Math.max(1, Math.floor((bottom - top) * photo.height));
    const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
    const context = ImageManipulator.manipulate(photo.uri).crop({
      originX: Math.floor(left * photo.width),
      originY: Math.floor(top * photo.height),
      width,
      height,
    });
    const image = await (scale < 1 ? context.resize({ width: Math.ceil(width * scale) }) : context).renderAsync();

    for (const compress of JPEG_QUALITIES) {
      // The Base64 length is the one way to learn the size that works on every platform.
      const { uri, base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      if (base64.length * 0.75 < MAX_PHOTO_BYTES) return { uri, mimeType: 'image/jpeg' };
    }
    throw new ApiError('too_large', `The compressed photo is larger than ${MAX_PHOTO_BYTES} bytes`);
  },
};
