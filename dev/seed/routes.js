import { planLoop, planRoute } from '@cavalcade/backend/services/directions';
import { createRoute } from '@cavalcade/backend/services/routes';
import { loopRequestSchema } from '@cavalcade/core/schemas/directions';
import { directionsRequestSchema, routeInputSchema } from '@cavalcade/core/schemas/route';

const ROUND_TRIP_DISTANCE_M = 80_000;
const SHORT_LOOP_DISTANCE_M = 55_000;
const WEST_DEG = 270;
const STOP_DETAILS = [
  { name: 'overlook', purpose: 'photo', dwellS: 900 },
  { name: 'bakery', purpose: 'coffee', dwellS: 1800 },
  { name: 'garage', purpose: 'fuel', dwellS: 600 },
];

/** Names a generated waypoint after its town, which ends its automatic name. */
function addStopDetails(stop) {
  const details = STOP_DETAILS[stop.order - 1];
  if (stop.kind !== 'waypoint' || !details) return stop;
  const townName = stop.name.split(', ').at(-1);
  return { ...stop, ...details, name: `${townName} ${details.name}` };
}

async function planRoundTrip(context, town, targetDistanceM) {
  const request = { start: town, targetDistanceM, bearingDeg: WEST_DEG };
  const draft = await planLoop(context, loopRequestSchema.parse(request));
  return { ...draft, mode: 'scenic', stops: draft.stops.map(addStopDetails) };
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
  const [homeTown, nearTown] = towns;
  const farTown = towns[Math.min(6, towns.length - 1)];
  return {
    roundTrip: await saveRoute(
      `${homeTown.name} Notch Run`,
      await planRoundTrip(context, homeTown, ROUND_TRIP_DISTANCE_M),
    ),
    cruise: await saveRoute(
      `${farTown.name} Coffee Cruise`,
      await planScenicRoute(context, [homeTown, farTown]),
    ),
    loop: await saveRoute(
      `${nearTown.name} Back Roads`,
      await planRoundTrip(context, nearTown, SHORT_LOOP_DISTANCE_M),
    ),
  };
}
