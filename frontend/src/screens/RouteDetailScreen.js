import { useTranslation } from 'react-i18next';
import CoverageSummary from '../components/conditions/CoverageSummary';
import WeatherSummary from '../components/conditions/WeatherSummary';
import AppHeader from '../components/layout/AppHeader';
import CoverHeader from '../components/layout/CoverHeader';
import Screen from '../components/layout/Screen';
import SyncNotice from '../components/layout/SyncNotice';
import DownloadButton from '../components/offline/DownloadButton';
import PackNotice from '../components/offline/PackNotice';
import HeaderCover from '../components/route/HeaderCover';
import RouteDrives from '../components/route/RouteDrives';
import RouteMenuButton from '../components/route/RouteMenuButton';
import RouteStats from '../components/route/RouteStats';
import RouteStopList from '../components/route/RouteStopList';
import RouteTraits from '../components/route/RouteTraits';
import Badge from '../components/ui/Badge';
import Button from '../components/ui/Button';
import ButtonRow from '../components/ui/ButtonRow';
import IconButton from '../components/ui/IconButton';
import QueryState from '../components/ui/QueryState';
import Section from '../components/ui/Section';
import WrapRow from '../components/ui/WrapRow';
import { useOpenPlanner } from '../hooks/useOpenPlanner';
import { useSavedRoute } from '../queries/routes';

export default function RouteDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const openPlanner = useOpenPlanner();
  const query = useSavedRoute(params.routeId);
  const route = query.data;

  if (!route) {
    return (
      <Screen header={<AppHeader title={t('planner.detail.title')} />}>
        <QueryState query={query} skeletonHeights={[72, 72, 220]} />
      </Screen>
    );
  }
  return (
    <Screen
      onRefresh={query.refetch}
      coverHeader={
        <CoverHeader
          title={route.title}
          badge={<Badge label={t(`planner.modes.${route.mode}`)} />}
          cover={<HeaderCover geometry={route.coverGeometry} stops={route.stops} />}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                variant="onBrand"
                label={t('planner.detail.edit')}
                onPress={() => openPlanner({ route })}
              />
              <RouteMenuButton route={route} />
            </>
          }
        />
      }
      footer={
        <ButtonRow trailing={<DownloadButton route={route} />}>
          <Button
            icon="navigation"
            label={t('planner.detail.start')}
            onPress={() => navigation.navigate('StartDrive', { routeId: route.id })}
          />
        </ButtonRow>
      }
    >
      <SyncNotice />
      <PackNotice route={route} />
      <RouteStats route={route} />
      <WrapRow>
        <RouteTraits route={route} />
      </WrapRow>
      <RouteDrives route={route} />
      <WeatherSummary route={route} />
      <CoverageSummary route={route} />
      <Section title={t('stats.stops')}>
        <RouteStopList route={route} />
      </Section>
    </Screen>
  );
}
