import { InputError } from '@cavalcade/core/errors';
import { MAX_VEHICLE_COUNT } from '@cavalcade/core/schemas/vehicle';
import {
  deleteVehicleRow,
  selectOwnedVehicle,
  selectVehicles,
  updateVehicleRow,
  upsertVehicle,
} from '../db/vehicles.js';
import { createNotFoundError, HttpError } from '../errors.js';
import { createLastPage } from './pagination.js';
import { runWithUserLock } from './userLock.js';

function addPhotoUrls(context, vehicle) {
  const { publicUrl } = context.config;
  return { ...vehicle, photoUrls: vehicle.photoIds.map((id) => `${publicUrl}/photos/${id}`) };
}

/** The vehicle, or a 404 unless `userId` owns it. */
export async function requireOwnedVehicle(context, userId, vehicleId) {
  const vehicle = await selectOwnedVehicle(context.database, userId, vehicleId);
  if (!vehicle) throw createNotFoundError('The vehicle');
  return addPhotoUrls(context, vehicle);
}

/** The whole garage, which `MAX_VEHICLE_COUNT` keeps to one page. */
export async function listVehicles(context, actor) {
  const vehicles = await selectVehicles(context.database, actor.userId);
  return createLastPage(vehicles.map((vehicle) => addPhotoUrls(context, vehicle)));
}

/** Repeating it with the same `input.id`, as after a failed photo upload, adds no second vehicle. */
export function createVehicle(context, { userId }, input) {
  return runWithUserLock(context, userId, async () => {
    const vehicles = await selectVehicles(context.database, userId);
    if (vehicles.filter(({ id }) => id !== input.id).length >= MAX_VEHICLE_COUNT) {
      const message = `A garage is limited to ${MAX_VEHICLE_COUNT} vehicles`;
      throw new InputError('tooManyVehicles', message, { limit: MAX_VEHICLE_COUNT });
    }
    const vehicle = await upsertVehicle(context.database, userId, input);
    if (!vehicle) throw new HttpError(400, 'invalidRequest', `id ${input.id} is already in use`);
    return requireOwnedVehicle(context, userId, vehicle.id);
  });
}

export async function updateVehicle(context, { userId }, vehicleId, input) {
  await requireOwnedVehicle(context, userId, vehicleId);
  await updateVehicleRow(context.database, vehicleId, input);
  return requireOwnedVehicle(context, userId, vehicleId);
}

export async function deleteVehicle(context, { userId }, vehicleId) {
  await requireOwnedVehicle(context, userId, vehicleId);
  await deleteVehicleRow(context.database, vehicleId);
}
