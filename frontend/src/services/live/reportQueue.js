import { REPORT_INTERVAL_MS, REPORT_LIFETIME_MS } from '@cavalcade/core/schemas/live';
import { loadReportQueue, saveReportQueue } from '../../database/queuedReports';

const RETRY_DELAY_S = 3;

function isPermanentFailure({ status }) {
  return status >= 400 && status < 500 && status !== 429;
}

/**
 * The unsent reports of the drive or solo route `scopeId`, kept on disk. They go to `sendReport`
 * newest first and one per 30 s, until each is acknowledged, refused or 60 minutes old.
 */
export function createReportQueue({ accountId, scopeId, canSend, sendReport, onChange }) {
  let reports = [];
  let lastTapAtMs = 0;
  let nextSendAtMs = 0;
  let isSending = false;
  // A storage failure costs only the copy on disk: the queue in memory is still sent.
  let lastFileOperation = restoreQueue().catch(() => {});

  async function restoreQueue() {
    const stored = await loadReportQueue(accountId, scopeId);
    if (!stored) return;
    reports = [...stored.reports, ...reports];
    lastTapAtMs = Math.max(lastTapAtMs, stored.lastTapAtMs);
  }

  function setReports(nextReports) {
    reports = nextReports;
    lastFileOperation = lastFileOperation
      .then(() => saveReportQueue(accountId, scopeId, { reports, lastTapAtMs }))
      .catch(() => {});
    onChange();
  }

  function removeReport(report) {
    setReports(reports.filter(({ id }) => id !== report.id));
  }

  async function deliverReport(report) {
    const { createdAtMs, ...fields } = report;
    try {
      await sendReport({ ...fields, ageS: Math.max(0, Date.now() - createdAtMs) / 1000 });
      nextSendAtMs = Date.now() + REPORT_INTERVAL_MS;
      removeReport(report);
    } catch (error) {
      nextSendAtMs = Date.now() + (error.details?.retryAfterS ?? RETRY_DELAY_S) * 1000;
      if (isPermanentFailure(error)) removeReport(report);
    }
  }

  async function sendDueReport() {
    for (const report of reports) {
      if (Date.now() - report.createdAtMs >= REPORT_LIFETIME_MS) removeReport(report);
    }
    if (isSending || reports.length === 0 || Date.now() < nextSendAtMs || !canSend()) return;
    isSending = true;
    await deliverReport(reports.at(-1));
    isSending = false;
  }

  function addReport(report) {
    lastTapAtMs = Date.now();
    setReports([...reports, report]);
    sendDueReport();
  }

  function getStatus() {
    const waitMs = Math.max(0, lastTapAtMs + REPORT_INTERVAL_MS - Date.now());
    return { queuedReportCount: reports.length, reportWaitS: Math.ceil(waitMs / 1000) };
  }

  return { addReport, getStatus, handleTick: sendDueReport };
}
