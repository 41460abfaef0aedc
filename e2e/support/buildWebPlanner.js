import { availableParallelism } from 'node:os';
import { FRONTEND_DIRECTORY, runExpo } from '../../dev/expo.js';

/** Builds what `npm run build` builds. */
export default function buildWebPlanner() {
  // By default Metro leaves one of two cores idle.
  const workerCount = String(availableParallelism());
  return runExpo(['export', '--platform', 'web', '--max-workers', workerCount], {
    cwd: FRONTEND_DIRECTORY,
  });
}
