import { useTranslation } from 'react-i18next';
import AccountGate from '../components/layout/AccountGate';
import RouteFlight from '../components/preview/RouteFlight';
import RouteGate from '../components/route/RouteGate';

export default function Preview3dScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('preview.title')} message={t('preview.signIn')}>
      <RouteGate routeId={params?.routeId} driveId={params?.driveId} title={t('preview.title')}>
        {(route) => <RouteFlight key={route.id} route={route} />}
      </RouteGate>
    </AccountGate>
  );
}
