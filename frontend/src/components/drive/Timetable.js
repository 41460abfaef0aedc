import { getStopNumber } from '@cavalcade/core/route/roundTrip';
import { buildTimetable } from '@cavalcade/core/route/timing';
import { formatDate, formatTime } from '@cavalcade/core/text/dateTime';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useUnits } from '../../hooks/useUnits';
import { joinDetails } from '../../utils/joinDetails';
import { formatStopName } from '../../utils/stopDisplay';
import { useVisibleStops } from '../route/useVisibleStops';
import NumberDisc from '../ui/NumberDisc';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';

function TimetableRow({ drive, entry, stopNumber }) {
  const { t } = useTranslation();
  const units = useUnits();
  const isNarrow = useIsNarrowWindow();
  const { startsAt, timeZone } = drive;
  const { stop, arrivalMs, departureMs } = entry;
  const arrivalDate = formatDate(arrivalMs, timeZone);
  const arrivalTime = formatTime(arrivalMs, timeZone);
  const facts = [
    arrivalDate !== formatDate(startsAt, timeZone) && arrivalDate,
    isNarrow && arrivalTime,
    stop.kind === 'start' ? t('planner.stop.start') : formatDistance(stop.progressM, units),
    stop.kind === 'destination' && t('planner.stop.finish'),
    stop.purpose && t(`planner.purposes.${stop.purpose}`),
    stop.dwellS > 0 && t('drives.timetable.leave', { time: formatTime(departureMs, timeZone) }),
  ];
  return (
    <Row
      leading={<NumberDisc number={stopNumber} />}
      title={formatStopName(stop, stopNumber)}
      subtitle={`${joinDetails(facts)}\n${stop.notes}`.trim()}
      trailing={!isNarrow && <Text variant="strong">{arrivalTime}</Text>}
    />
  );
}

export default function Timetable({ drive, route }) {
  const timetable = buildTimetable(route, Date.parse(drive.startsAt));
  const { visibleStops: entries, showMoreRow } = useVisibleStops(timetable);
  return (
    <RowGroup>
      {entries.map((entry) => (
        <TimetableRow
          key={entry.stop.id}
          drive={drive}
          entry={entry}
          stopNumber={getStopNumber(route.stops, entry.stop.id)}
        />
      ))}
      {showMoreRow}
    </RowGroup>
  );
}
