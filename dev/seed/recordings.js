import { createRecording } from '@cavalcade/backend/services/recordings';
import { recordingInputSchema } from '@cavalcade/core/schemas/recording';
import { millisecondsInDay } from 'date-fns/constants';

const PARKED_DURATION_S = 25 * 60;

function recordRoute(context, user, route, { daysAgo, title = route.title }) {
  const startedAtMs = context.getNow().getTime() - daysAgo * millisecondsInDay;
  const input = recordingInputSchema.parse({
    title,
    track: route.geometry,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + (route.durationS + PARKED_DURATION_S) * 1000).toISOString(),
    movingDurationS: route.durationS,
  });
  return createRecording(context, { userId: user.id }, input);
}

/** Gives the organizer a streak of three days, and the driver one older recording. */
export async function seedRecordings(context, { users, routes }) {
  await recordRoute(context, users.driver, routes.cruise, { daysAgo: 9 });
  return [
    await recordRoute(context, users.organizer, routes.loop, {
      daysAgo: 1,
      title: 'The long way home',
    }),
    await recordRoute(context, users.organizer, routes.cruise, { daysAgo: 2 }),
    await recordRoute(context, users.organizer, routes.roundTrip, {
      daysAgo: 3,
      title: 'Scouting run',
    }),
  ];
}
