import { getFlaggedRanges } from '@cavalcade/core/route/ranges';
import { buildTimetable } from '@cavalcade/core/route/timing';
import { formatDateTime, formatTime } from '@cavalcade/core/text/dateTime';
import { formatDistance, formatDuration, formatOdometer } from '@cavalcade/core/text/format';
import { formatInstruction } from '@cavalcade/core/text/instructions';
import { listNumberedStops } from './numberedStops.js';

const U_TURN_ANGLE_DEG = 180;
const ARROW_ANGLES_DEG = {
  sharpLeft: -135,
  left: -90,
  slightLeft: -45,
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 135,
};

function listStopRows(route, drive) {
  const timetable = buildTimetable(
    { ...route, stops: listNumberedStops(route) },
    drive?.startsAt.getTime() ?? 0,
  );
  const formatMoment = (timeMs) =>
    drive ? formatTime(timeMs, drive.timeZone) : `+${formatDuration(timeMs / 1000)}`;
  return timetable.map(({ stop, arrivalMs, departureMs }) => ({
    ...stop,
    rowType: 'stop',
    arrival: formatMoment(arrivalMs),
    departure: stop.kind === 'destination' ? '' : formatMoment(departureMs),
  }));
}

// The last stop's row already says that the drive ends.
function listTurnRows(route) {
  return route.maneuvers
    .filter((maneuver) => maneuver.type !== 'arrive')
    .map((maneuver) => ({
      rowType: 'turn',
      progressM: maneuver.progressM,
      angleDeg: maneuver.type === 'uTurn' ? U_TURN_ANGLE_DEG : ARROW_ANGLES_DEG[maneuver.modifier],
      text: formatInstruction(maneuver),
    }));
}

function listCautionRows(route, units) {
  const createRows = (ranges, label) =>
    ranges.map(({ startM, endM }) => ({
      rowType: 'caution',
      progressM: startM,
      text: `${label} for ${formatDistance(endM - startM, units)}`,
    }));
  return [
    ...createRows(getFlaggedRanges(route, 'isUnmatched'), 'No turn instructions: follow the map'),
    ...createRows(getFlaggedRanges(route, 'isUnpaved'), 'Unpaved'),
    ...createRows(route.coverageGaps ?? [], 'Poor phone signal'),
  ];
}

function addDistances(rows, units) {
  return rows.map((row, index) => {
    const stepM = row.progressM - (rows[index - 1]?.progressM ?? 0);
    return {
      ...row,
      odometer: formatOdometer(row.progressM, units),
      step: stepM > 0 ? formatDistance(stepM, units) : '',
    };
  });
}

/** The texts of the route sheet of `route`, or of `drive` on it, with distances in `units`. */
export function describeRouteSheet(route, drive, units) {
  const stopRows = listStopRows(route, drive);
  const rows = [...stopRows, ...listTurnRows(route), ...listCautionRows(route, units)];
  rows.sort((left, right) => left.progressM - right.progressM);
  return {
    title: (drive ?? route).title,
    version: route.version,
    meeting: drive && {
      time: formatDateTime(drive.startsAt, drive.timeZone),
      place: drive.meetPlace,
      notes: drive.notes,
    },
    distance: formatDistance(route.distanceM, units),
    duration: formatDuration(route.durationS),
    stops: addDistances(stopRows, units),
    rows: addDistances(rows, units),
  };
}
