import {
  MAX_PHOTO_BYTES,
  photoQuerySchema,
  vehicleInputSchema,
} from '@cavalcade/core/schemas/vehicle';
import express, { Router } from 'express';
import {
  addPhoto,
  convertPhoto,
  deletePhoto,
  getPhotoJpeg,
  setCoverPhoto,
} from '../../services/vehiclePhotos.js';
import {
  createVehicle,
  deleteVehicle,
  listVehicles,
  updateVehicle,
} from '../../services/vehicles.js';
import { createRateLimit, createWriteHandler, getIdParameter } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

const PHOTO_UPLOAD_LIMIT = { name: 'photoUpload', maxCount: 200, windowS: 3600 };

async function convertPhotoBody(request, _response, next) {
  request.body = await convertPhoto(request.body);
  next();
}

function getPhotoParameters(request) {
  return { vehicleId: getIdParameter(request), photoId: getIdParameter(request, 'photoId') };
}

export function createVehiclesRouter(context) {
  const router = Router();

  router.get('/vehicles', requireUser, async (request, response) => {
    response.json(await listVehicles(context, request.actor));
  });

  router.post(
    '/vehicles',
    requireUser,
    createWriteHandler(
      context,
      (request) => createVehicle(context, request.actor, vehicleInputSchema.parse(request.body)),
      { status: 201 },
    ),
  );

  router.put(
    '/vehicles/:id',
    requireUser,
    createWriteHandler(context, (request) => {
      const input = vehicleInputSchema.parse(request.body);
      return updateVehicle(context, request.actor, getIdParameter(request), input);
    }),
  );

  router.delete(
    '/vehicles/:id',
    requireUser,
    createWriteHandler(context, (request) =>
      deleteVehicle(context, request.actor, getIdParameter(request)),
    ),
  );

  router.post(
    '/vehicles/:id/photos',
    requireUser,
    createRateLimit(context, PHOTO_UPLOAD_LIMIT),
    express.raw({ type: () => true, limit: MAX_PHOTO_BYTES }),
    convertPhotoBody,
    createWriteHandler(
      context,
      (request) => {
        const photo = { ...photoQuerySchema.parse(request.query), jpeg: request.body };
        return addPhoto(context, request.actor, getIdParameter(request), photo);
      },
      { status: 201 },
    ),
  );

  router.post(
    '/vehicles/:id/photos/:photoId/cover',
    requireUser,
    createWriteHandler(context, (request) =>
      setCoverPhoto(context, request.actor, getPhotoParameters(request)),
    ),
  );

  router.delete(
    '/vehicles/:id/photos/:photoId',
    requireUser,
    createWriteHandler(context, (request) =>
      deletePhoto(context, request.actor, getPhotoParameters(request)),
    ),
  );

  router.get('/photos/:id', async (request, response) => {
    const jpeg = await getPhotoJpeg(context, getIdParameter(request));
    response.set('Cache-Control', 'private, max-age=31536000, immutable');
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    response.type('jpeg').send(jpeg);
  });

  return router;
}
