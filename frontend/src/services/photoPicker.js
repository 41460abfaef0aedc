import { InputError } from '@cavalcade/core/errors';
import { MAX_PHOTO_EDGE_PX } from '@cavalcade/core/schemas/vehicle';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.9;

/** Re-encoding converts HEIC and drops the metadata, so a location never leaves the phone. */
async function preparePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return { id: randomUUID(), uri: jpeg.uri, base64: jpeg.base64 };
}

async function pickPhotos(launchPicker) {
  try {
    const { assets } = await launchPicker();
    const photos = [];
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const asset of assets ?? []) photos.push(await preparePhoto(asset));
    return photos;
  } catch (error) {
    throw new InputError(
      'unreadablePhoto',
      `The picked file could not be decoded: ${error.message}`,
    );
  }
}

/** Resolves to `[{ id, uri, base64 }]`, which is empty if the user cancels. */
export function chooseLibraryPhotos(selectionLimit) {
  return pickPhotos(() =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    }),
  );
}

/** Resolves like `chooseLibraryPhotos`. */
export async function takeCameraPhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new InputError('cameraDenied', 'The camera permission is denied');
  return pickPhotos(() => launchCameraAsync({ mediaTypes: 'images' }));
}
