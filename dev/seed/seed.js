import { seedConditions } from './conditions.js';
import { seedDrives } from './drives.js';
import { seedEvents } from './events.js';
import { seedGarage } from './garage.js';
import { seedRecordings } from './recordings.js';
import { seedRegion } from './region.js';
import { seedRoads } from './roads.js';
import { seedRoutes } from './routes.js';
import { seedUsers } from './users.js';

/** Imports a region and fills it with sample data, through the real importers and services. */
export async function seedDatabase(context, osmFile) {
  const seed = { ...(await seedRegion(context, osmFile)), ...(await seedUsers(context)) };
  seed.routes = await seedRoutes(context, seed);
  await seedGarage(context, seed);
  seed.drives = await seedDrives(context, seed);
  seed.recordings = await seedRecordings(context, seed);
  seed.roads = await seedRoads(context, seed);
  seed.events = await seedEvents(context, seed);
  await seedConditions(context, seed);
  return seed;
}
