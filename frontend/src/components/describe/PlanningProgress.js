import { useTranslation } from 'react-i18next';
import { useDismissKey } from '../../hooks/useDismissKey';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import TaskProgress from '../ui/TaskProgress';
import Text from '../ui/Text';

export default function PlanningProgress({ text, onCancel, onRetry }) {
  const { t } = useTranslation();
  useDismissKey(onCancel);
  return (
    <Screen header={<AppHeader title={t('describe.title')} />}>
      <TaskProgress title={t('describe.progress.title')} onCancel={onCancel} onRetry={onRetry}>
        <Text color="textSecondary" align="center" numberOfLines={5}>
          {t('describe.progress.quote', { text })}
        </Text>
      </TaskProgress>
    </Screen>
  );
}
