import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useUnits } from '../../hooks/useUnits';
import { describeNotice } from '../../services/live/noticeText';
import { selectGroupNotices } from '../../store/live';
import { spacing } from '../../theme/tokens';
import AlertPill from './AlertPill';

// More would cover the road ahead. The Group screen lists them all.
const MAX_ALERT_COUNT = 2;

function getTone({ type, report }) {
  if (type === 'report') return report.isApproaching ? 'highlight' : 'brand';
  return type === 'split' || type === 'stopped' ? 'caution' : 'brand';
}

export default function GroupAlerts({ style }) {
  const units = useUnits();
  const notices = useSelector(selectGroupNotices);
  if (notices.length === 0) return null;
  return (
    <View style={[styles.stack, style]}>
      {notices.slice(0, MAX_ALERT_COUNT).map((notice) => (
        <AlertPill key={notice.type} tone={getTone(notice)} {...describeNotice(notice, units)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
});
