import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useUnits';
import { selectPlanner } from '../../store/planner';
import RouteTraits from '../route/RouteTraits';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';

export default function PlanSummary() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const { plan, draft, isRouting } = useSelector(selectPlanner);

  function formatHeading() {
    if (draft) {
      return `${formatDistance(draft.distanceM, units)} · ${formatDuration(draft.durationS, { isCompact: true })}`;
    }
    if (plan.mode === 'loop') return t('planner.prompts.loop');
    return t(plan.stops.length === 0 ? 'planner.prompts.start' : 'planner.prompts.next');
  }

  return (
    <WrapRow>
      <Text
        role="heading"
        variant="title"
        color={isRouting ? 'textSecondary' : 'text'}
        style={styles.heading}
      >
        {formatHeading()}
      </Text>
      {isRouting && (
        <ActivityIndicator aria-label={t('planner.routing')} color={colors.textSecondary} />
      )}
      {draft && (
        <WrapRow style={styles.traits}>
          <RouteTraits route={draft} />
        </WrapRow>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  traits: { maxWidth: '100%' },
  heading: { flexGrow: 1, flexShrink: 1 },
});
