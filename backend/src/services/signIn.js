import { mergeGuestAttendance } from './guests.js';
import { createSession } from './sessions.js';
import { changeTimeZone, getUser } from './users.js';

/** Signs in a user whose identity has been verified, and returns `{ token, user }`. */
export async function completeSignIn(context, userId, { guestTokens, timeZone }) {
  await mergeGuestAttendance(context, { guestTokens, userId });
  if (timeZone) await changeTimeZone(context, userId, timeZone);
  return { token: await createSession(context, { userId }), user: await getUser(context, userId) };
}
