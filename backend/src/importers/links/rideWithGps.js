import { latSchema, lonSchema } from '@cavalcade/core/schemas/common';
import { z } from 'zod';
import { createLinkError } from './linkError.js';

const RECORD_PATH = /^\/(routes|trips)\/(\d+)\b/;

const recordSchema = z.object({
  name: z.string().nullish(),
  track_points: z.array(z.object({ x: lonSchema.nullish(), y: latSchema.nullish() })),
  points_of_interest: z
    .array(
      z.object({
        lat: latSchema,
        lng: lonSchema,
        name: z.string().catch(''),
        description: z.string().catch(''),
        type: z.string().catch(''),
      }),
    )
    .nullish(),
});

export function isRideWithGpsLink(url) {
  return url.hostname === 'ridewithgps.com' && RECORD_PATH.test(url.pathname);
}

/** Fetches the route or trip at `url` as `{ title, points, waypoints }`. Its cues are not stops. */
export async function readRideWithGpsLink(linkFetcher, url) {
  const [, collection, id] = RECORD_PATH.exec(url.pathname);
  const privacyCode = url.searchParams.get('privacy_code');
  const body = await linkFetcher.fetchRideWithGpsRecord({ collection, id, privacyCode });
  // The API wraps the record, and the public export does not.
  const { data: record } = recordSchema.safeParse(body?.route ?? body?.trip ?? body);
  if (!record) throw createLinkError('noStops');
  const locatedPoints = record.track_points.filter(({ x, y }) => x != null && y != null);
  if (locatedPoints.length < 2) throw createLinkError('noStops');
  return {
    title: record.name,
    points: locatedPoints.map(({ x, y }) => ({ lat: y, lon: x })),
    waypoints: (record.points_of_interest ?? []).map(({ lng, ...point }) => ({
      ...point,
      lon: lng,
    })),
  };
}
