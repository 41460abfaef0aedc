import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDrive, useDriveRoute } from '../../queries/drives';
import { useSavedRoute } from '../../queries/routes';
import { selectPlannerDraft } from '../../store/planner';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Placeholder from '../ui/Placeholder';
import QueryState from '../ui/QueryState';

/**
 * Calls `children(route, drive)` with the route of `driveId`, the saved route `routeId` or, without
 * either, the planner's draft. Until then it is a whole screen called `title`.
 */
export default function RouteGate({ routeId, driveId, title, children }) {
  const { t } = useTranslation();
  const driveQuery = useDrive(driveId);
  const driveRouteQuery = useDriveRoute(driveQuery.data);
  const savedRouteQuery = useSavedRoute(driveId ? undefined : routeId);
  const draft = useSelector(selectPlannerDraft);
  const isSaved = Boolean(driveId || routeId);
  const routeQuery = driveId ? driveRouteQuery : savedRouteQuery;
  const route = isSaved ? routeQuery.data : draft;
  if (route) return children(route, driveQuery.data);

  return (
    <Screen header={<AppHeader title={title} />}>
      {isSaved ? (
        <QueryState query={driveId && !driveQuery.data ? driveQuery : routeQuery} />
      ) : (
        <Placeholder
          icon="map-marker-path"
          title={t('conditions.noRoute.title')}
          message={t('conditions.noRoute.message')}
        />
      )}
    </Screen>
  );
}
