import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectHasUnsavedPlan, selectPlan } from '../../store/planner';
import { suggestTitle } from '../../utils/planTitle';
import Notice from '../ui/Notice';

export default function UnsavedPlanNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedPlan = useSelector(selectHasUnsavedPlan);
  const plan = useSelector(selectPlan);
  if (!hasUnsavedPlan) return null;
  return (
    <Notice
      icon="pencil-outline"
      title={t('planner.list.unsaved')}
      message={suggestTitle(plan)}
      action={{ label: t('planner.list.continue'), onPress: () => navigation.navigate('Planner') }}
    />
  );
}
