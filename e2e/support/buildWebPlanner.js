import { FRONTEND_DIRECTORY, runExpo } from '../../dev/expo.js';

/** Builds what `npm run build` builds. */
export default function buildWebPlanner() {
  return runExpo(['export', '--platform', 'web'], { cwd: FRONTEND_DIRECTORY });
}
