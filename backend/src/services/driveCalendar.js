import { buildTimetable } from '@cavalcade/core/route/timing';
import createCalendar from 'ical-generator';
import { loadRoute } from './routes.js';
import { getShareUrl } from './shareLinks.js';

/** An iCalendar file for `drive`, from the meeting time to the end of its timetable. */
export async function buildDriveCalendar(context, drive) {
  const route = await loadRoute(context, drive.routeId, drive.routeVersion);
  const timetable = buildTimetable(route, drive.startsAt.getTime());
  const shareUrl = getShareUrl(context.config, drive.shareToken);
  const calendar = createCalendar({ prodId: '//Cavalcade//Drives//EN' });
  calendar.createEvent({
    id: drive.id,
    stamp: context.getNow(),
    start: drive.startsAt,
    end: new Date(timetable.at(-1).departureMs),
    summary: drive.title,
    description: `${drive.notes}\n\n${shareUrl}`.trim(),
    location: { title: drive.meetPlace, geo: { lat: drive.meetLat, lon: drive.meetLon } },
    url: shareUrl,
  });
  return calendar.toString();
}
