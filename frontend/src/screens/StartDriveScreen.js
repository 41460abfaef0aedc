import { useTranslation } from 'react-i18next';
import StartForm from '../components/guidance/StartForm';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import QueryState from '../components/ui/QueryState';
import { useDrive, useDriveRoute } from '../queries/drives';
import { useSavedRoute } from '../queries/routes';

export default function StartDriveScreen({ route: { params } }) {
  const { t } = useTranslation();
  const driveQuery = useDrive(params.driveId);
  const drive = driveQuery.data ?? null;
  const driveRouteQuery = useDriveRoute(drive);
  const soloRouteQuery = useSavedRoute(params.routeId);
  const routeQuery = params.driveId ? driveRouteQuery : soloRouteQuery;

  if (routeQuery.data) return <StartForm route={routeQuery.data} drive={drive} />;
  return (
    <Screen header={<AppHeader title={t('guidance.start.title')} />}>
      <QueryState query={params.driveId && !drive ? driveQuery : routeQuery} />
    </Screen>
  );
}
