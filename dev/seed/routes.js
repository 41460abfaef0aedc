import { planRoute } from '@cavalcade/backend/services/directions';
import { createRoute } from '@cavalcade/backend/services/routes';
import { getBearingDeg } from '@cavalcade/core/geometry/bearing';
import { getBounds, getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { directionsRequestSchema, routeInputSchema } from '@cavalcade/core/schemas/route';

const STOP_DETAILS = [
  { purpose: 'photo', dwellS: 900 },
  { purpose: 'coffee', dwellS: 1800 },
  { purpose: 'fuel', dwellS: 600 },
];

/** `towns` in clockwise order, starting from the first. */
function sortClockwise(towns) {
  const center = getBoundsCenter(getBounds(towns));
  const getAngleDeg = (town) =>
    (getBearingDeg(center, town) - getBearingDeg(center, towns[0]) + 360) % 360;
  return towns.toSorted((left, right) => getAngleDeg(left) - getAngleDeg(right));
}

function planScenicRoute(context, stops) {
  return planRoute(context, directionsRequestSchema.parse({ mode: 'scenic', stops }));
}

/** Saves three routes for the organizer: a round trip with stops, a one-way cruise and a loop. */
export async function seedRoutes(context, { users, towns }) {
  const saveRoute = (title, draft) =>
    createRoute(
      context,
      { userId: users.organizer.id },
      routeInputSchema.parse({ ...draft, title }),
    );
  const [homeTown, ...otherTowns] = sortClockwise(towns.slice(0, STOP_DETAILS.length + 1));
  const waypoints = otherTowns.map((town, index) => ({ ...town, ...STOP_DETAILS[index] }));
  const farTown = towns[Math.min(6, towns.length - 1)];
  return {
    roundTrip: await saveRoute(
      `${homeTown.name} Notch Run`,
      await planScenicRoute(context, [homeTown, ...waypoints, homeTown]),
    ),
    cruise: await saveRoute(
      `${farTown.name} Coffee Cruise`,
      await planScenicRoute(context, [homeTown, farTown]),
    ),
    loop: await saveRoute(
      `${towns[1].name} Back Roads`,
      await planScenicRoute(context, [towns[1], ...towns.slice(4, 6), towns[1]]),
    ),
  };
}
