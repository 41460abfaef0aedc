export async function insertApprovalRequest(database, { viewerId, subjectId, driveId }) {
  await database.queryRows(
    `INSERT INTO approval_requests (viewer_id, subject_id, drive_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [viewerId, subjectId, driveId],
  );
}

/** Unanswered requests to `subjectId`, one for each viewer. */
export function selectApprovalRequests(database, subjectId) {
  return database.queryRows(
    `SELECT DISTINCT ON (requests.viewer_id)
       requests.id, users.display_name AS name, drives.title AS drive_title
     FROM approval_requests requests
     JOIN users ON users.id = requests.viewer_id
     JOIN drives ON drives.id = requests.drive_id
     WHERE requests.subject_id = $1 AND NOT requests.is_declined
     ORDER BY requests.viewer_id, drives.starts_at DESC`,
    [subjectId],
  );
}

export function selectApprovalRequest(database, requestId, subjectId) {
  return database.queryRow(
    'SELECT viewer_id, subject_id FROM approval_requests WHERE id = $1 AND subject_id = $2',
    [requestId, subjectId],
  );
}

export async function markRequestsDeclined(database, { viewerId, subjectId }) {
  await database.queryRows(
    'UPDATE approval_requests SET is_declined = true WHERE viewer_id = $1 AND subject_id = $2',
    [viewerId, subjectId],
  );
}

export async function replaceRequestsWithApproval(database, { viewerId, subjectId }) {
  await database.queryRows(
    `WITH deleted AS (DELETE FROM approval_requests WHERE viewer_id = $1 AND subject_id = $2)
     INSERT INTO approvals (viewer_id, subject_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
    [viewerId, subjectId],
  );
}

export function selectApprovedViewers(database, subjectId) {
  return database.queryRows(
    `SELECT approvals.id, users.display_name AS name
     FROM approvals JOIN users ON users.id = approvals.viewer_id
     WHERE approvals.subject_id = $1 ORDER BY name`,
    [subjectId],
  );
}

export function selectApprovedSubjects(database, viewerId) {
  return database.queryRows(
    `SELECT approvals.id, users.display_name AS name
     FROM approvals JOIN users ON users.id = approvals.subject_id
     WHERE approvals.viewer_id = $1 ORDER BY name`,
    [viewerId],
  );
}

/** Returns null unless `userId` is the approval's viewer or subject. */
export function deleteApproval(database, approvalId, userId) {
  return database.queryRow(
    'DELETE FROM approvals WHERE id = $1 AND $2 IN (viewer_id, subject_id) RETURNING id',
    [approvalId, userId],
  );
}
