import { InputError } from '@cavalcade/core/errors';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { getRouteOptions } from '@cavalcade/core/route/options';
import { completeStops } from '@cavalcade/core/route/stops';
import { MAX_TITLE_LENGTH } from '@cavalcade/core/schemas/route';
import { cleanText } from '../cleanText.js';
import { createLinkError } from '../importers/links/linkError.js';
import { readLink } from '../importers/links/readLink.js';
import { buildOutline } from '../importers/outline/buildOutline.js';
import { isSamePlace } from '../importers/outline/lineStops.js';
import { planRoute } from './directions.js';
import { completeDraft, nameStops } from './drafts.js';
import { runLineTask, sampleRegionPoints } from './lineTasks.js';
import { locateLinkStops } from './linkPlaces.js';
import { getRecording } from './recordings.js';

const READ_GPX_TASK = new URL('../roadData/tasks/readGpx.js', import.meta.url);
const OUTLINE_TASK = new URL('../roadData/tasks/outlineLine.js', import.meta.url);
const MATCH_TASK = new URL('../roadData/tasks/matchGeometry.js', import.meta.url);
const FALLBACK_TITLE = 'Imported route';

async function matchLine(context, { geometry, stops }, signal) {
  const near = sampleRegionPoints([geometry]);
  const draft = await runLineTask(context, MATCH_TASK, { geometry, stops }, { near, signal });
  return { draft: await completeDraft(context, draft), notices: [] };
}

async function keepStopsOnly(context, request, noticeCode) {
  const stops = await nameStops(context, completeStops(request.stops));
  const emptyLine = { geometry: null, legs: [], maneuvers: [], spans: [], coverageGaps: null };
  const totals = { distanceM: 0, durationS: 0, curveDistanceM: 0 };
  return { draft: { ...request, stops, ...emptyLine, ...totals }, notices: [{ code: noticeCode }] };
}

async function connectStops(context, { stops, options = {} }, signal) {
  const request = { mode: 'balanced', ...getRouteOptions(options), stops };
  if (stops.length === 1) return keepStopsOnly(context, request, 'singleStop');
  try {
    const draft = await planRoute(context, request, { signal });
    return { draft, notices: [{ code: 'roadsCalculated' }] };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    const isOutside = error.code === 'stopOutsideRoadData';
    return keepStopsOnly(context, request, isOutside ? 'outsideRoadData' : 'stopsNotConnected');
  }
}

function createTitle(stops) {
  const [start, finish] = [stops[0], stops.at(-1)];
  if (!start.name || !finish.name) return FALLBACK_TITLE;
  if (start === finish) return start.name;
  return isSamePlace(start, finish) ? `${start.name} loop` : `${start.name} to ${finish.name}`;
}

async function createImportReply(context, outline, source, signal) {
  const buildDraft = outline.geometry ? matchLine : connectStops;
  const { draft, notices } = await buildDraft(context, outline, signal);
  return {
    ...draft,
    title: outline.title || cleanText(createTitle(draft.stops), MAX_TITLE_LENGTH),
    source,
    notices: [...notices, ...outline.notices],
    parts: outline.parts ?? [],
    partIndex: outline.partIndex ?? 0,
  };
}

/** The draft of drive `part` in the GPX file `bytes`. Like every import, it saves nothing. */
export async function importGpx(context, { bytes, part, fileName }, { signal }) {
  const input = { bytes, partIndex: part, fileName };
  const outline = await runLineTask(context, READ_GPX_TASK, input, { signal });
  return createImportReply(context, outline, 'gpx', signal);
}

async function outlineSharedRoute(context, { points, ...source }, signal) {
  const input = { ...source, geometry: encodePolyline(points) };
  const outline = await runLineTask(context, OUTLINE_TASK, input, { signal });
  if (!outline.geometry) throw createLinkError('noStops');
  return outline;
}

async function outlineMapLink(context, link) {
  return { ...buildOutline(await locateLinkStops(context, link)), options: link.options };
}

/** The draft of the first supported link in the pasted `text`. */
export async function importLink(context, text, { signal }) {
  const link = await readLink(context.integrations.linkFetcher, text);
  const outline = link.points
    ? await outlineSharedRoute(context, link, signal)
    : await outlineMapLink(context, link);
  return createImportReply(context, outline, 'link', signal);
}

/** The draft that follows the roads of a recording of `actor`. */
export async function importRecording(context, actor, recordingId, { signal }) {
  const { title, track } = await getRecording(context, actor, recordingId);
  const outline = await runLineTask(context, OUTLINE_TASK, { title, geometry: track }, { signal });
  if (!outline.geometry) {
    throw new InputError('lineTooShort', 'The recording must hold at least 2 distinct points');
  }
  // A route's `source` has no value for a recording, whose track is equivalent to a GPX track.
  return createImportReply(context, outline, 'gpx', signal);
}
