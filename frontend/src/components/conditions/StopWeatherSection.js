import { getStopNumber } from '@cavalcade/core/route/roundTrip';
import { formatTime } from '@cavalcade/core/text/dateTime';
import { formatSpeed } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import { joinDetails } from '../../utils/joinDetails';
import { formatStopName } from '../../utils/stopDisplay';
import { useVisibleStops } from '../route/useVisibleStops';
import NumberDisc from '../ui/NumberDisc';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import HourStrip from './HourStrip';

/** `stops` are those of the weather reply. */
export default function StopWeatherSection({ route, stops, timeZone }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { visibleStops, showMoreRow } = useVisibleStops(stops);
  const getNumber = (stop) => getStopNumber(route.stops, stop.id);

  function formatArrival({ arrivesAt, hours: [{ sky, windSpeedMps }] }) {
    const facts = [
      formatTime(arrivesAt, timeZone),
      sky && t(`conditions.sky.${sky}`),
      windSpeedMps !== null &&
        t('conditions.weather.wind', { speed: formatSpeed(windSpeedMps, units) }),
    ];
    return joinDetails(facts);
  }

  return (
    <Section title={t('conditions.weather.atStops')}>
      {visibleStops.map((stop) => (
        <RowGroup key={stop.id}>
          <Row
            leading={<NumberDisc number={getNumber(stop)} />}
            title={formatStopName(stop, getNumber(stop))}
            subtitle={formatArrival(stop)}
          />
          <HourStrip hours={stop.hours} timeZone={timeZone} />
        </RowGroup>
      ))}
      {showMoreRow && <RowGroup>{showMoreRow}</RowGroup>}
    </Section>
  );
}
