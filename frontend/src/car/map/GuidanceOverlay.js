import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import GuidanceStatus from '../../components/guidance/GuidanceStatus';
import SpeedLimitSign from '../../components/guidance/SpeedLimitSign';
import StatusChip from '../../components/guidance/StatusChip';
import { useUnits } from '../../hooks/useUnits';
import { describeNotice } from '../../services/live/noticeText';
import { selectGuidanceSession } from '../../store/guidance';
import { selectGroupNotices } from '../../store/live';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import ProgressCard from './ProgressCard';

/** The lasting status of a drive, inside the part of the map that `insets` leave open. */
export default function GuidanceOverlay({ summary, insets }) {
  const units = useUnits();
  const session = useSelector(selectGuidanceSession);
  const [notice] = useSelector(selectGroupNotices);
  const { icon, title, detail } = notice ? describeNotice(notice, units) : {};
  return (
    <View style={[styles.overlay, insets]}>
      <View style={styles.status}>
        <View style={styles.chips}>
          {/* The head unit shows the turn after next itself. */}
          <GuidanceStatus summary={{ ...summary, thenManeuver: null }} session={session} />
          {notice && <StatusChip icon={icon} text={joinDetails([title, detail])} />}
        </View>
        {summary.speedLimitKph !== null && <SpeedLimitSign speedLimitKph={summary.speedLimitKph} />}
      </View>
      <ProgressCard session={session} summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', padding: spacing.sm },
  status: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  chips: { flex: 1, gap: spacing.xs },
});
