import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DriveCard from '../components/driveList/DriveCard';
import DriveListHeader from '../components/driveList/DriveListHeader';
import DriveShortcuts from '../components/driveList/DriveShortcuts';
import EmptyDriveList from '../components/driveList/EmptyDriveList';
import UnsentDriveCard from '../components/driveList/UnsentDriveCard';
import ListScreen from '../components/layout/ListScreen';
import RecordingCard from '../components/recording/RecordingCard';
import { useDriveHistory } from '../hooks/useDriveHistory';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useDrives, useUnsentDrives } from '../queries/drives';
import { selectIsSignedIn } from '../store/session';

const SKELETON_HEIGHTS = [232, 232];

function renderUpcomingItem({ item }) {
  return <DriveCard drive={item} />;
}

function renderHistoryItem({ item: { drive, recording } }) {
  return drive ? <DriveCard drive={drive} /> : <RecordingCard recording={recording} />;
}

function formatUpcomingCount({ data: drives, hasNextPage }) {
  const count = drives?.filter(isDriveActive).length;
  return hasNextPage ? `${count}+` : count;
}

export default function DrivesScreen({ navigation }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [period, setPeriod] = useState('upcoming');
  const upcomingQuery = useDrives('upcoming');
  const historyQuery = useDriveHistory();
  const unsentDrives = useUnsentDrives();
  const isUpcoming = period === 'upcoming';
  const visibleUnsentDrives = isUpcoming ? unsentDrives : [];
  const query = isUpcoming ? upcomingQuery : historyQuery;
  const hasLoadFailed = query.isError && !query.data;
  const isEmpty = query.data?.length === 0 && visibleUnsentDrives.length === 0;
  const createAction = {
    label: t('drives.list.create'),
    onPress: () => navigation.navigate('DriveForm'),
  };
  useRefetchOnFocus(query);

  return (
    <ListScreen
      query={query}
      skeletonHeights={SKELETON_HEIGHTS}
      renderItem={isUpcoming ? renderUpcomingItem : renderHistoryItem}
      floatingAction={isEmpty || hasLoadFailed ? undefined : createAction}
      listHeader={
        <>
          <DriveListHeader
            hasContent={Boolean(query.data)}
            upcomingCount={formatUpcomingCount(upcomingQuery)}
            period={period}
            onChangePeriod={setPeriod}
          />
          {visibleUnsentDrives.map((drive) => (
            <UnsentDriveCard key={drive.id} drive={drive} />
          ))}
        </>
      }
      empty={
        isEmpty && <EmptyDriveList period={period} hasPastDrives={historyQuery.data?.length > 0} />
      }
      listFooter={isUpcoming && isSignedIn && <DriveShortcuts />}
    />
  );
}
