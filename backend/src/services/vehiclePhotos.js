import { InputError } from '@cavalcade/core/errors';
import { MAX_PHOTO_COUNT, MAX_PHOTO_EDGE_PX } from '@cavalcade/core/schemas/vehicle';
import sharp from 'sharp';
import { deletePhotoRow, insertPhoto, movePhotoToFront, selectPhoto } from '../db/vehicles.js';
import { createNotFoundError } from '../errors.js';
import { runWithUserLock } from './userLock.js';
import { requireOwnedVehicle } from './vehicles.js';

// sharp also renders SVG, whose cost is unrelated to the size of the file.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];
const JPEG_QUALITY = 82;

function throwUnreadablePhoto() {
  throw new InputError('unreadablePhoto', 'The request body must be a JPEG, PNG or WebP image');
}

/** An upright, size-limited JPEG of `imageBytes`. sharp copies no metadata, so no location. */
export async function convertPhoto(imageBytes) {
  if (!Buffer.isBuffer(imageBytes) || imageBytes.length === 0) throwUnreadablePhoto();
  // Some phone cameras write JPEG files that decode with a warning.
  const image = sharp(imageBytes, { autoOrient: true, failOn: 'truncated' });
  const { format } = await image.metadata().catch(throwUnreadablePhoto);
  if (!PHOTO_FORMATS.includes(format)) throwUnreadablePhoto();
  return image
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadablePhoto);
}

export function addPhoto(context, { userId }, vehicleId, photo) {
  return runWithUserLock(context, userId, async () => {
    const { photoIds } = await requireOwnedVehicle(context, userId, vehicleId);
    if (photoIds.length >= MAX_PHOTO_COUNT) {
      const message = `A vehicle is limited to ${MAX_PHOTO_COUNT} photos`;
      throw new InputError('tooManyPhotos', message, { limit: MAX_PHOTO_COUNT });
    }
    await insertPhoto(context.database, vehicleId, photo);
    return requireOwnedVehicle(context, userId, vehicleId);
  });
}

async function requireOwnedPhoto(context, userId, { vehicleId, photoId }) {
  const { photoIds } = await requireOwnedVehicle(context, userId, vehicleId);
  if (!photoIds.includes(photoId)) throw createNotFoundError('The photo');
}

export async function setCoverPhoto(context, { userId }, { vehicleId, photoId }) {
  await requireOwnedPhoto(context, userId, { vehicleId, photoId });
  await movePhotoToFront(context.database, vehicleId, photoId);
  return requireOwnedVehicle(context, userId, vehicleId);
}

export async function deletePhoto(context, { userId }, { vehicleId, photoId }) {
  await requireOwnedPhoto(context, userId, { vehicleId, photoId });
  await deletePhotoRow(context.database, photoId);
  return requireOwnedVehicle(context, userId, vehicleId);
}

/** The random `photoId` is the credential, because an image view sends no bearer token. */
export async function getPhotoJpeg(context, photoId) {
  const photo = await selectPhoto(context.database, photoId);
  if (!photo) throw createNotFoundError('The photo');
  return photo.jpeg;
}
