const VEHICLE_COLUMNS = `
  id, user_id, kind, make, model, year,
  ARRAY(SELECT photos.id FROM vehicle_photos photos
        WHERE photos.vehicle_id = vehicles.id ORDER BY photos.sort_order) AS photo_ids`;

export function selectVehicles(database, userId) {
  return database.queryRows(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
}

export function selectOwnedVehicle(database, userId, vehicleId) {
  return database.queryRow(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE user_id = $1 AND id = $2`,
    [userId, vehicleId],
  );
}

/** Returns null if `id` belongs to another user's vehicle. */
export function upsertVehicle(database, userId, { id, kind, make, model, year }) {
  return database.queryRow(
    `INSERT INTO vehicles (id, user_id, kind, make, model, year)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET kind = $3, make = $4, model = $5, year = $6
       WHERE vehicles.user_id = $2
     RETURNING id`,
    [id, userId, kind, make, model, year],
  );
}

export async function updateVehicleRow(database, vehicleId, { kind, make, model, year }) {
  await database.queryRows(
    'UPDATE vehicles SET kind = $2, make = $3, model = $4, year = $5 WHERE id = $1',
    [vehicleId, kind, make, model, year],
  );
}

export async function deleteVehicleRow(database, vehicleId) {
  await database.queryRows('DELETE FROM vehicles WHERE id = $1', [vehicleId]);
}

export async function insertPhoto(database, vehicleId, { id, jpeg }) {
  await database.queryRows(
    `INSERT INTO vehicle_photos (vehicle_id, jpeg, id, sort_order)
     SELECT $1, $2, coalesce($3, gen_random_uuid()), coalesce(max(sort_order), 0) + 1
     FROM vehicle_photos WHERE vehicle_id = $1
     ON CONFLICT DO NOTHING`,
    [vehicleId, jpeg, id],
  );
}

export function selectPhoto(database, photoId) {
  return database.queryRow('SELECT jpeg FROM vehicle_photos WHERE id = $1', [photoId]);
}

export async function movePhotoToFront(database, vehicleId, photoId) {
  await database.queryRows(
    `UPDATE vehicle_photos
     SET sort_order = (SELECT min(sort_order) - 1 FROM vehicle_photos WHERE vehicle_id = $1)
     WHERE id = $2`,
    [vehicleId, photoId],
  );
}

export async function deletePhotoRow(database, photoId) {
  await database.queryRows('DELETE FROM vehicle_photos WHERE id = $1', [photoId]);
}
