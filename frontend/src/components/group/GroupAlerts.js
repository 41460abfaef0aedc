import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useUnits } from '../../hooks/useUnits';
import { describeNotice } from '../../services/live/noticeText';
import { selectGroupNotices } from '../../store/live';
import { spacing } from '../../theme/tokens';
import AlertPill from './AlertPill';

// More would cover the road ahead. The Group screen lists them all.
const WINDOW_HEIGHT_PER_ALERT = 360;

function getTone({ type, report }) {
  if (type === 'report') return report.isApproaching ? 'highlight' : 'brand';
  return type === 'split' || type === 'stopped' ? 'caution' : 'brand';
}

export default function GroupAlerts() {
  const units = useUnits();
  const notices = useSelector(selectGroupNotices);
  const { height } = useWindowDimensions();
  const maxAlertCount = Math.max(1, Math.floor(height / WINDOW_HEIGHT_PER_ALERT));
  if (notices.length === 0) return null;
  return (
    <View style={styles.stack}>
      {notices.slice(0, maxAlertCount).map((notice) => (
        <AlertPill key={notice.type} tone={getTone(notice)} {...describeNotice(notice, units)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
});
