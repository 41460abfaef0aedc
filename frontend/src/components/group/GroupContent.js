import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import GroupPlaceholder, { GROUP_SKELETON_HEIGHTS } from './GroupPlaceholder';
import LiveGroup from './LiveGroup';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import QueryState from '../ui/QueryState';
import { useServices } from '../../context/ServicesContext';
import { useDrive, useDriveRoute } from '../../queries/drives';
import { selectHasLiveGroup, selectLiveDriveId } from '../../store/live';

/** Watches the drive `driveId`, and shows its group or the reason that there is none. */
export default function GroupContent({ driveId }) {
  const { t } = useTranslation();
  const { live } = useServices();
  const driveQuery = useDrive(driveId);
  const routeQuery = useDriveRoute(driveQuery.data);
  const isFollowed = useSelector(selectLiveDriveId) === driveId;
  const hasLiveGroup = useSelector(selectHasLiveGroup);
  const route = routeQuery.data;

  useEffect(() => (route ? live.watchDrive(driveId, route) : undefined), [live, driveId, route]);

  if (isFollowed && hasLiveGroup) return <LiveGroup driveId={driveId} />;
  const placeholder = <GroupPlaceholder driveId={driveId} />;
  return (
    <Screen header={<AppHeader title={t('group.title')} subtitle={driveQuery.data?.title} />}>
      {isFollowed ? (
        placeholder
      ) : (
        <QueryState
          query={driveQuery.data ? routeQuery : driveQuery}
          skeletonHeights={GROUP_SKELETON_HEIGHTS}
        >
          {() => placeholder}
        </QueryState>
      )}
    </Screen>
  );
}
