import {
  deleteApproval,
  insertApprovalRequest,
  markRequestsDeclined,
  replaceRequestsWithApproval,
  selectApprovalRequest,
  selectApprovalRequests,
  selectApprovedSubjects,
  selectApprovedViewers,
} from '../db/approvals.js';
import { selectAttendee } from '../db/attendances.js';
import { createNotFoundError } from '../errors.js';
import { publishUserAttendance } from './attendance.js';
import { requireAttendee } from './driveAccess.js';

async function requireApprovalRequest(context, actor, requestId) {
  const request = await selectApprovalRequest(context.database, requestId, actor.userId);
  if (!request) throw createNotFoundError('The approval request');
  return request;
}

/**
 * `requests` wait for the caller's answer, `viewers` see the caller's name, and `subjects` show
 * theirs to the caller. The caller's own requests are not listed: counting them would reveal
 * whether an entry of the attendee list and a marker are the same person.
 */
export async function listApprovals({ database }, { userId }) {
  return {
    requests: await selectApprovalRequests(database, userId),
    viewers: await selectApprovedViewers(database, userId),
    subjects: await selectApprovedSubjects(database, userId),
  };
}

/** Asks an attendee for approval. The result is the same for a guest, who cannot be asked. */
export async function requestApproval(context, actor, { driveId, ...subjectIds }) {
  await requireAttendee(context, actor, driveId);
  const subject = await selectAttendee(context.database, driveId, subjectIds);
  if (!subject || subject.isRemoved) throw createNotFoundError('The attendee');
  const viewerId = actor.userId;
  if (!subject.userId || subject.userId === viewerId) return;
  if (subject.approvedViewerIds.includes(viewerId)) return;
  await insertApprovalRequest(context.database, { viewerId, subjectId: subject.userId, driveId });
}

export async function acceptApprovalRequest(context, actor, requestId) {
  const request = await requireApprovalRequest(context, actor, requestId);
  await replaceRequestsWithApproval(context.database, request);
  await publishUserAttendance(context, actor.userId);
}

export async function declineApprovalRequest(context, actor, requestId) {
  const request = await requireApprovalRequest(context, actor, requestId);
  await markRequestsDeclined(context.database, request);
}

/** Either side of an approval can revoke it. */
export async function revokeApproval(context, actor, approvalId) {
  const approval = await deleteApproval(context.database, approvalId, actor.userId);
  if (!approval) throw createNotFoundError('The approval');
  await publishUserAttendance(context, actor.userId);
}
