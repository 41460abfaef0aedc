import { millisecondsInDay } from 'date-fns/constants';
import { deleteSavedSession, loadSavedSession } from '../../database/savedSession';
import { selectAccountId } from '../../store/session';
import { queueRecordingUpload } from './sessionWrites';

const RESUME_WINDOW_MS = millisecondsInDay;

/** Queues the recording of `snapshot`, and only then removes the session from the disk. */
export async function closeSavedSession(services, accountId, snapshot) {
  await queueRecordingUpload(services, snapshot);
  await deleteSavedSession(accountId);
}

/** Closes the session that a killed app left behind, if there is one. */
export async function discardSavedSession(services) {
  const accountId = selectAccountId(services.store.getState());
  const saved = await loadSavedSession(accountId);
  if (saved) await closeSavedSession(services, accountId, saved.snapshot);
}

/** The `{ snapshot, route }` that can be resumed, or null. An old or arrived session is closed. */
export async function findResumableSession(services) {
  await services.ready;
  const accountId = selectAccountId(services.store.getState());
  const saved = await loadSavedSession(accountId);
  if (!saved) return null;
  const { updatedAtMs, arrivedAtMs } = saved.snapshot;
  if (arrivedAtMs === null && Date.now() - updatedAtMs <= RESUME_WINDOW_MS) return saved;
  await closeSavedSession(services, accountId, saved.snapshot);
  return null;
}
