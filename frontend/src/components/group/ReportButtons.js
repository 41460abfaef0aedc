import { REPORT_KINDS } from '@cavalcade/core/schemas/live';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { REPORT_ICONS } from '../../services/live/noticeText';
import { selectCanReport, selectHasReporting } from '../../store/live';
import { radii, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import ReportStatus from './ReportStatus';

const BUTTON_HEIGHT = 64;

export default function ReportButtons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { live } = useServices();
  const hasReporting = useSelector(selectHasReporting);
  const canReport = useSelector(selectCanReport);
  if (!hasReporting) return null;

  function sendReport(kind) {
    if (live.sendReport(kind)) notificationAsync(NotificationFeedbackType.Success);
  }

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        {REPORT_KINDS.map((kind) => (
          <Touchable
            key={kind}
            label={t(`group.reports.buttonLabels.${kind}`)}
            isDisabled={!canReport}
            onPress={() => sendReport(kind)}
            style={[styles.button, { backgroundColor: colors.highlightSurface }]}
          >
            <Icon name={REPORT_ICONS[kind]} size={26} color="onHighlightSurface" />
            <Text variant="label" color="onHighlightSurface" numberOfLines={1} adjustsFontSizeToFit>
              {t(`group.reports.kinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <ReportStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
});
