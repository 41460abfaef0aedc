import express from 'express';

function keepJsonBytes(request, _response, bytes) {
  request.jsonBytes = bytes;
}

// Routes and recordings are large, and only a caller with a session can send one.
const parseLargeBody = express.json({ limit: '12mb', verify: keepJsonBytes });
const parseSmallBody = express.json({ limit: '200kb' });

/** Sets `request.body`, and for a caller with a session also `request.jsonBytes`. */
export function parseJsonBody(request, response, next) {
  if (request.actor) return parseLargeBody(request, response, next);
  return parseSmallBody(request, response, (error) => {
    // The body stays unread, so that an expired session is answered with 401 instead of 413.
    next(error?.type === 'entity.too.large' ? undefined : error);
  });
}
