import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useEndGuidance } from '../../hooks/useEndGuidance';
import { selectIsOfflineMapInUse } from '../../store/packs';
import { spacing } from '../../theme/tokens';
import GroupAlerts from '../group/GroupAlerts';
import GroupBar from '../group/GroupBar';
import DriverDecision from './DriverDecision';
import GuidanceStatus from './GuidanceStatus';
import ManeuverBanner from './ManeuverBanner';
import MapControls from './MapControls';
import NavigationLayout from './NavigationLayout';
import NavigationMap from './NavigationMap';
import SpeedLimitSign from './SpeedLimitSign';
import TripPanel from './TripPanel';

// Below this window height a column of map buttons would leave no room for alerts.
const SHORT_WINDOW_HEIGHT = 720;

export default function NavigationView({ session, route, summary }) {
  const safeArea = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isOfflineMapInUse = useSelector(selectIsOfflineMapInUse);
  const [cameraMode, setCameraMode] = useState('follow');
  // The offline map cannot be dragged.
  if (isOfflineMapInUse && cameraMode === 'free') setCameraMode('follow');
  const requestEnd = useEndGuidance(session, { hasArrived: summary.phase === 'arrived' });
  usePreventRemove(true, requestEnd);

  const renderMap = (insets) => (
    <NavigationMap
      route={route}
      summary={summary}
      cameraMode={cameraMode}
      insets={insets}
      isOffline={isOfflineMapInUse}
      onUserPan={() => setCameraMode('free')}
    />
  );
  const bannerStyle = { paddingTop: safeArea.top + spacing.md };
  return (
    <NavigationLayout
      renderMap={renderMap}
      banner={<ManeuverBanner summary={summary} session={session} style={bannerStyle} />}
      cards={
        <>
          <DriverDecision summary={summary} />
          <GroupBar />
        </>
      }
      panel={<TripPanel summary={summary} onEnd={requestEnd} />}
    >
      <View style={styles.alerts}>
        <GuidanceStatus summary={summary} session={session} />
        <GroupAlerts />
      </View>
      <View style={styles.controls}>
        {summary.speedLimitKph !== null && <SpeedLimitSign speedLimitKph={summary.speedLimitKph} />}
        <MapControls
          isMuted={session.isMuted}
          isHorizontal={height < SHORT_WINDOW_HEIGHT}
          cameraMode={cameraMode}
          onCameraModeChange={setCameraMode}
        />
      </View>
    </NavigationLayout>
  );
}

const styles = StyleSheet.create({
  alerts: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
});
