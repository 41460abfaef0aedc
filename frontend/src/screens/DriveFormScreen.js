import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DriveGate from '../components/drive/DriveGate';
import DriveForm from '../components/driveForm/DriveForm';
import RouteStep from '../components/driveForm/RouteStep';
import AccountGate from '../components/layout/AccountGate';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import QueryState from '../components/ui/QueryState';
import { useSavedRoute } from '../queries/routes';

function DriveFormSteps({ title, initialRouteId, sourceDrive, isEditing = false }) {
  const [summary, setSummary] = useState(
    sourceDrive && { id: sourceDrive.routeId, ...sourceDrive.route },
  );
  const routeId = summary?.id ?? initialRouteId;
  const routeQuery = useSavedRoute(routeId);
  // The summary is enough for the form, so it works while the whole route loads or is unreachable.
  const route = routeQuery.data ?? summary;

  if (!routeId) return <RouteStep onChoose={setSummary} />;
  if (!route) {
    return (
      <Screen header={<AppHeader title={title} />}>
        <QueryState query={routeQuery} />
      </Screen>
    );
  }
  return (
    <DriveForm
      title={title}
      route={route}
      sourceDrive={sourceDrive}
      isEditing={isEditing}
      onChooseRoute={setSummary}
    />
  );
}

export default function DriveFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const isEditing = Boolean(params.driveId);
  const sourceDriveId = params.driveId ?? params.duplicateDriveId;
  const title = t(isEditing ? 'drives.menu.edit' : 'drives.form.createTitle');
  return (
    <AccountGate title={title} message={t('drives.form.signIn')}>
      {sourceDriveId ? (
        <DriveGate driveId={sourceDriveId} title={title}>
          {(drive) => <DriveFormSteps title={title} sourceDrive={drive} isEditing={isEditing} />}
        </DriveGate>
      ) : (
        <DriveFormSteps title={title} initialRouteId={params.routeId} />
      )}
    </AccountGate>
  );
}
