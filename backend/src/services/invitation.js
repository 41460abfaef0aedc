import { getDirectionsUrl, getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import { getStopNumber } from '@cavalcade/core/route/roundTrip';
import { buildTimetable } from '@cavalcade/core/route/timing';
import { formatDate, formatDateTime, formatTime } from '@cavalcade/core/text/dateTime';
import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import { tzName } from '@date-fns/tz';
import { createAsyncCache } from '../asyncCache.js';
import { getLocalUnits } from '../countries.js';
import { renderTemplate } from '../templates/renderTemplate.js';
import { renderCoverPng, renderCoverSvg } from './covers.js';
import { getSharedDrive } from './drives.js';
import { getRouteVersionKey, loadRoute } from './routes.js';

const COVER_SIZE = { width: 420, height: 270 };
const COVER_CACHE_OPTIONS = { max: 100, ttl: 10 * 60_000 };

// A whole club opens one link at once, so each route version's cover is drawn only once.
const fetchSvgCover = createAsyncCache(COVER_CACHE_OPTIONS);
const fetchPngCover = createAsyncCache(COVER_CACHE_OPTIONS);

function describeTimetable({ startsAt, timeZone }, route, units) {
  const startDate = formatDate(startsAt, timeZone);
  return buildTimetable(route, startsAt.getTime()).map(({ stop, arrivalMs, departureMs }) => {
    const arrivalDate = formatDate(arrivalMs, timeZone);
    return {
      stop,
      number: getStopNumber(route.stops, stop.id),
      distance: formatDistance(stop.progressM, units),
      laterDate: arrivalDate === startDate ? null : arrivalDate,
      arrivalTime: formatTime(arrivalMs, timeZone),
      departureTime: formatTime(departureMs, timeZone),
    };
  });
}

function describeInvitation(config, { drive, route }) {
  const { startsAt, timeZone } = drive;
  const units = getLocalUnits(getMeetingPoint(drive));
  return {
    drive,
    units,
    shortStart: formatDateTime(startsAt, timeZone),
    startDate: startsAt.toLocaleDateString('en-US', { dateStyle: 'full', timeZone }),
    startTime: `${formatTime(startsAt, timeZone)} ${tzName(timeZone, startsAt)}`,
    distance: formatDistance(route.distanceM, units),
    duration: formatDuration(route.durationS, { isCompact: true }),
    timetable: describeTimetable(drive, route, units),
    directionsUrl: getDirectionsUrl(getMeetingPoint(drive)),
    // Chat apps cache a preview picture by its address, so the address changes with the route.
    coverUrl: `${config.publicUrl}/share/${drive.shareToken}/cover.png?route=${route.id}.${route.version}`,
    appStoreUrl: config.appStoreUrl,
    playStoreUrl: config.playStoreUrl,
  };
}

/** The HTML page behind the share link of `drive`. Like every preview it holds no names. */
export async function renderInvitationPage(context, drive) {
  const invitation = await getSharedDrive(context, null, drive);
  const { route } = invitation;
  const coverSvg = await fetchSvgCover(getRouteVersionKey(route), () =>
    renderCoverSvg(context, { geometry: route.coverGeometry, stops: route.stops, ...COVER_SIZE }),
  );
  return renderTemplate('invitation.njk', {
    ...describeInvitation(context.config, invitation),
    coverSvg,
  });
}

/** The PNG picture that chat apps show with the share link of `drive`. */
export async function renderInvitationPicture(context, drive) {
  const route = await loadRoute(context, drive.routeId, drive.routeVersion);
  return fetchPngCover(getRouteVersionKey(route), () =>
    renderCoverPng(context, { geometry: route.coverGeometry, stops: route.stops }),
  );
}
