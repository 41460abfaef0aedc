import { useTranslation } from 'react-i18next';
import StartForm from '../components/guidance/StartForm';
import RouteGate from '../components/route/RouteGate';

export default function StartDriveScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RouteGate routeId={params.routeId} driveId={params.driveId} title={t('guidance.start.title')}>
      {(route, drive = null) => <StartForm route={route} drive={drive} />}
    </RouteGate>
  );
}
