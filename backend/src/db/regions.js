export function selectRegions(database) {
  return database.queryRows('SELECT name, import_id, bounds FROM regions ORDER BY name');
}

export async function upsertRegion(database, { name, importId, bounds }) {
  await database.queryRows(
    `INSERT INTO regions (name, import_id, bounds) VALUES ($1, $2, $3)
     ON CONFLICT (name) DO UPDATE SET import_id = $2, bounds = $3`,
    [name, importId, JSON.stringify(bounds)],
  );
}
