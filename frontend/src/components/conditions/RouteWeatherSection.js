import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import Section from '../ui/Section';
import ForecastNotice from './ForecastNotice';
import HourStrip from './HourStrip';
import TripQueryState from './TripQueryState';

export default function RouteWeatherSection({ weatherQuery, timeZone, onRetry }) {
  const { t } = useTranslation();
  const source = weatherQuery.data?.source;
  const retryAction = { label: t('retry'), onPress: onRetry };

  function renderWeather({ status, hours }) {
    if (status !== 'ready') {
      const canRetry = status === 'failed' && !weatherQuery.isFetching;
      return <ForecastNotice status={status} action={canRetry && retryAction} />;
    }
    return (
      <Card isPadded={false}>
        <HourStrip hours={hours} timeZone={timeZone} />
      </Card>
    );
  }

  return (
    <Section
      title={t('conditions.weather.alongRoute')}
      footnote={source && t('conditions.weather.source', { source })}
    >
      <TripQueryState query={weatherQuery} skeletonHeight={96}>
        {renderWeather}
      </TripQueryState>
    </Section>
  );
}
