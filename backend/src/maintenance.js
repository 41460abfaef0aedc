import { deleteExpiredCredentials } from './services/credentialCleanup.js';
import { endInactiveDrives } from './services/driveLifecycle.js';
import { deleteExpiredIdempotencyKeys } from './services/idempotency.js';
import { deleteObsoletePositions } from './services/liveDrives.js';
import { deleteExpiredRateLimits } from './services/rateLimits.js';
import { deleteExpiredReports } from './services/reports.js';

const INTERVAL_MS = 5 * 60_000;

// Every server runs every job, so each job must be safe to run concurrently.
const JOBS = [
  deleteExpiredCredentials,
  deleteExpiredIdempotencyKeys,
  deleteExpiredRateLimits,
  deleteExpiredReports,
  deleteObsoletePositions,
  endInactiveDrives,
];

async function runJobs(context) {
  for (const job of JOBS) {
    try {
      await job(context);
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'Maintenance job failed');
    }
  }
}

/** Runs the periodic jobs until the returned function is called. */
export function startMaintenance(context) {
  const timer = setInterval(() => runJobs(context), INTERVAL_MS);
  return () => clearInterval(timer);
}
