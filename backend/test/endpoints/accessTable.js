// The owner created every record of the fixture and organizes its drive, which the attendee and the
// guest have joined. The owner and the stranger subscribe, so a 402 never hides a missing check.
export const ROLES = ['owner', 'attendee', 'guest', 'stranger', 'signedOut'];

/** The status of each endpoint's sample request, in the order of `ROLES`. */
export const ENDPOINT_STATUSES = {
  // Public
  'GET /': [302, 302, 302, 302, 302],
  'GET /health': [200, 200, 200, 200, 200],
  'GET /terms': [200, 200, 200, 200, 200],
  'GET /privacy': [200, 200, 200, 200, 200],
  'GET /.well-known/apple-app-site-association': [200, 200, 200, 200, 200],
  'GET /.well-known/assetlinks.json': [200, 200, 200, 200, 200],
  'GET /regions': [200, 200, 200, 200, 200],
  'GET /tiles/:z/:x/:y.pbf': [200, 200, 200, 200, 200],
  'GET /places': [200, 200, 200, 200, 200],
  'GET /places/reverse': [200, 200, 200, 200, 200],
  'GET /roads': [200, 200, 200, 200, 200],
  'GET /roads/regions': [200, 200, 200, 200, 200],
  'GET /roads/:id': [200, 200, 200, 200, 200],
  'GET /roads/:id/reviews': [200, 200, 200, 200, 200],
  'GET /events': [200, 200, 200, 200, 200],
  'GET /events/:id': [200, 200, 200, 200, 200],

  // The path or the body holds the credential
  'GET /photos/:id': [200, 200, 200, 200, 200],
  'GET /d/:shareToken': [200, 200, 200, 200, 200],
  'GET /share/:shareToken': [200, 200, 200, 200, 200],
  'GET /share/:shareToken/calendar': [200, 200, 200, 200, 200],
  'GET /share/:shareToken/cover.png': [200, 200, 200, 200, 200],
  'GET /share/:shareToken/gpx': [200, 200, 200, 200, 200],
  'GET /share/:shareToken/sheet': [200, 200, 200, 200, 200],
  'POST /share/:shareToken/join': [200, 200, 200, 200, 401],
  'POST /auth/guest': [200, 200, 200, 200, 200],

  // A session does not replace a valid code, identity token or signature
  'POST /auth/email/request': [200, 200, 200, 200, 200],
  'POST /auth/email/verify': [401, 401, 401, 401, 401],
  'POST /auth/platform': [401, 401, 401, 401, 401],
  'POST /billing/receipts': [422, 422, 403, 422, 401],
  'POST /billing/notifications/apple': [422, 422, 422, 422, 422],
  'POST /billing/notifications/google': [204, 204, 204, 204, 204],

  // Planning
  'POST /directions': [200, 200, 403, 200, 401],
  'POST /directions/loop': [200, 200, 403, 200, 401],
  'POST /directions/describe': [200, 200, 403, 200, 401],
  'POST /directions/rejoin': [200, 200, 200, 200, 401],
  'POST /import/gpx': [200, 200, 403, 200, 401],
  'POST /import/link': [200, 200, 403, 200, 401],
  'POST /import/recording': [200, 404, 403, 404, 401],
  'POST /roads/:id/draft': [200, 200, 403, 200, 401],
  'POST /previews': [200, 200, 403, 200, 401],

  // Routes
  'GET /routes': [200, 200, 403, 200, 401],
  'POST /routes': [201, 201, 403, 201, 401],
  'GET /routes/:id': [200, 200, 200, 404, 401],
  'PUT /routes/:id': [200, 404, 403, 404, 401],
  'DELETE /routes/:id': [204, 404, 403, 404, 401],
  'GET /routes/:id/gpx': [200, 200, 200, 404, 401],
  'GET /routes/:id/sheet': [200, 200, 200, 404, 401],
  'GET /routes/:id/reports': [200, 200, 200, 404, 401],
  'POST /routes/:id/reports': [201, 201, 201, 404, 401],
  'POST /conditions/weather': [200, 200, 200, 404, 401],

  // Paid features
  'GET /routes/:id/offline-pack': [200, 402, 402, 404, 401],
  'POST /conditions/flags': [200, 402, 402, 404, 401],
  'POST /conditions/popular-times': [200, 402, 402, 404, 401],

  // Approvals
  'GET /approvals': [200, 200, 403, 200, 401],
  'POST /approval-requests': [204, 204, 403, 404, 401],
  'POST /approval-requests/:id/decline': [204, 404, 403, 404, 401],
  'POST /approval-requests/:id/accept': [204, 404, 403, 404, 401],
  'DELETE /approvals/:id': [204, 404, 403, 404, 401],

  // Drives
  'GET /drives': [200, 200, 200, 200, 401],
  'POST /drives': [201, 404, 403, 404, 401],
  'GET /drives/:id': [200, 200, 200, 404, 401],
  'PATCH /drives/:id': [200, 403, 403, 404, 401],
  'GET /drives/:id/attendees': [200, 200, 200, 404, 401],
  'PATCH /drives/:id/attendees/:attendeeId': [204, 403, 403, 404, 401],
  'PATCH /drives/:id/attendance': [200, 200, 200, 404, 401],
  'DELETE /drives/:id/attendance': [409, 204, 204, 404, 401],
  'PUT /drives/:id/reminder': [200, 200, 200, 404, 401],
  'DELETE /drives/:id/reminder': [204, 204, 204, 404, 401],
  'POST /drives/:id/start': [200, 200, 200, 404, 401],
  'POST /drives/:id/end': [200, 403, 403, 404, 401],
  'POST /drives/:id/cancel': [200, 403, 403, 404, 401],

  // Records of one account
  'GET /recordings': [200, 200, 403, 200, 401],
  'POST /recordings': [201, 201, 403, 201, 401],
  'GET /recordings/:id': [200, 404, 403, 404, 401],
  'PATCH /recordings/:id': [200, 404, 403, 404, 401],
  'DELETE /recordings/:id': [204, 404, 403, 404, 401],
  'GET /vehicles': [200, 200, 403, 200, 401],
  'POST /vehicles': [201, 201, 403, 201, 401],
  'PUT /vehicles/:id': [200, 404, 403, 404, 401],
  'POST /vehicles/:id/photos': [201, 404, 403, 404, 401],
  'POST /vehicles/:id/photos/:photoId/cover': [200, 404, 403, 404, 401],
  'DELETE /vehicles/:id/photos/:photoId': [200, 404, 403, 404, 401],
  'DELETE /vehicles/:id': [204, 404, 403, 404, 401],
  'GET /offline-packs': [200, 200, 403, 200, 401],
  'PUT /offline-packs': [204, 204, 403, 204, 401],
  'GET /reminders': [200, 200, 200, 200, 401],
  'PUT /events/:id/reminder': [200, 200, 403, 200, 401],
  'DELETE /events/:id/reminder': [204, 204, 403, 204, 401],
  'POST /roads/driven': [200, 200, 403, 200, 401],
  'PUT /roads/:id/review': [200, 200, 403, 200, 401],
  'DELETE /roads/:id/review': [204, 204, 403, 204, 401],
  'POST /reviews/:id/report': [204, 204, 403, 204, 401],
  'GET /me/reviews': [200, 200, 403, 200, 401],
  'GET /billing': [200, 200, 403, 200, 401],
  'GET /me': [200, 200, 403, 200, 401],
  'PATCH /me': [200, 200, 403, 200, 401],
  'DELETE /me': [204, 204, 403, 204, 401],
  'POST /auth/sign-out': [204, 204, 204, 204, 204],
};

/** The status of the handshake or else of the acknowledgement, where 200 stands for `ok`. */
export const SOCKET_EVENT_STATUSES = {
  position: [200, 200, 200, 404, 401],
  'sharing:stop': [200, 200, 200, 404, 401],
  leave: [200, 200, 200, 404, 401],
  report: [200, 200, 200, 404, 401],
  regroup: [200, 403, 403, 404, 401],
};

export const ENDPOINTS = Object.keys(ENDPOINT_STATUSES);
