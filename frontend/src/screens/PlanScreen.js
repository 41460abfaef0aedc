import { useTranslation } from 'react-i18next';
import AccountGate from '../components/layout/AccountGate';
import SavedRouteList from '../components/route/SavedRouteList';

export default function PlanScreen() {
  const { t } = useTranslation();
  return (
    <AccountGate isTab title={t('planner.list.title')} message={t('planner.list.signedOut')}>
      <SavedRouteList />
    </AccountGate>
  );
}
