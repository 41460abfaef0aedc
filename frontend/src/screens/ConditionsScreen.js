import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { formatDate } from '@cavalcade/core/text/dateTime';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CoverageSummary from '../components/conditions/CoverageSummary';
import { getDefaultDepartureMs } from '../components/conditions/departure';
import DepartureBar from '../components/conditions/DepartureBar';
import FlagSection from '../components/conditions/FlagSection';
import PopularTimesSection from '../components/conditions/PopularTimesSection';
import RouteWeatherSection from '../components/conditions/RouteWeatherSection';
import StopWeatherSection from '../components/conditions/StopWeatherSection';
import TripQueryState from '../components/conditions/TripQueryState';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import RouteGate from '../components/route/RouteGate';
import QueryState from '../components/ui/QueryState';
import Section from '../components/ui/Section';
import { CONDITIONS_KEY, useWeather } from '../queries/conditions';

function Conditions({ route, drive }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [departureMs, setDepartureMs] = useState(() => getDefaultDepartureMs(drive));
  const timeZone = drive?.timeZone ?? getTimeZone(route.stops[0]);
  const trip = { route, driveId: drive?.id, departureMs, timeZone };
  const weatherQuery = useWeather(trip);
  const reloadConditions = () => queryClient.invalidateQueries({ queryKey: CONDITIONS_KEY });
  const subtitle = t('conditions.leaving', { date: formatDate(departureMs, timeZone) });
  // A failed forecast is an ordinary reply, so this error would repeat in every section.
  const hasLoadFailed = weatherQuery.isError && !weatherQuery.data;

  const renderTripSections = () => (
    <>
      <RouteWeatherSection
        weatherQuery={weatherQuery}
        timeZone={timeZone}
        onRetry={reloadConditions}
      />
      <FlagSection trip={trip} />
      <PopularTimesSection trip={trip} />
      {weatherQuery.data?.status === 'ready' && (
        <TripQueryState query={weatherQuery}>
          {({ stops }) => <StopWeatherSection route={route} stops={stops} timeZone={timeZone} />}
        </TripQueryState>
      )}
    </>
  );

  return (
    <Screen
      header={<AppHeader title={t('conditions.title')} subtitle={subtitle} />}
      footer={
        <DepartureBar departureMs={departureMs} timeZone={timeZone} onChange={setDepartureMs} />
      }
      onRefresh={reloadConditions}
    >
      {hasLoadFailed ? <QueryState query={weatherQuery} /> : renderTripSections()}
      <Section title={t('conditions.coverage.title')}>
        <CoverageSummary route={route} />
      </Section>
    </Screen>
  );
}

export default function ConditionsScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RouteGate routeId={params?.routeId} driveId={params?.driveId} title={t('conditions.title')}>
      {(route, drive) => <Conditions route={route} drive={drive} />}
    </RouteGate>
  );
}
