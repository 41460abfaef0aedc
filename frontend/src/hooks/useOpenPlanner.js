import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectHasUnsavedPlan, selectPlanner } from '../store/planner';

/**
 * Returns `openPlanner(content, { isReplacing })`, where `content` is `{ route }`, `{ draft }`,
 * `{ stops, title, mode }` or nothing. It resolves to false if the user keeps their unsaved plan.
 */
export function useOpenPlanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const { planner, store } = useServices();

  function confirmReplacement() {
    return askConfirmation({
      title: t('planner.replace.title'),
      message: t('planner.replace.message'),
      confirmLabel: t('planner.replace.confirm'),
      isDestructive: true,
    });
  }

  return async function openPlanner(content = {}, { isReplacing = false } = {}) {
    const hasUnsavedPlan = selectHasUnsavedPlan(store.getState());
    const { savedRoute } = selectPlanner(store.getState());
    const isContinuingEdit = hasUnsavedPlan && content.route && content.route.id === savedRoute?.id;
    if (!isContinuingEdit) {
      if (hasUnsavedPlan && !(await confirmReplacement())) return false;
      planner.openPlan(content);
    }
    navigation.dispatch(
      isReplacing ? StackActions.replace('Planner') : StackActions.push('Planner'),
    );
    return true;
  };
}
