import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getPointsSince, MIN_RECORDING_DISTANCE_M } from '@cavalcade/core/recording/track';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePagePadding } from '../../hooks/usePagePadding';
import { selectLocation, selectTrack } from '../../store/guidance';
import { radii, shadows, spacing } from '../../theme/tokens';
import AppHeader from '../layout/AppHeader';
import ScreenStatusBar from '../layout/ScreenStatusBar';
import RouteMap from '../map/RouteMap';
import { createPuckMarker } from '../map/puckMarker';
import Button from '../ui/Button';
import TripStats from './TripStats';

const REDRAW_DISTANCE_M = 2000;
const MAP_ZOOM = 13;
const MAP_PADDING = { top: 120, right: 0, bottom: radii.lg, left: 0 };

function isSameStretch(track, otherTrack) {
  return (
    Math.floor(track.distanceM / REDRAW_DISTANCE_M) ===
    Math.floor(otherTrack.distanceM / REDRAW_DISTANCE_M)
  );
}

/** The track as a long line that seldom changes, and a short one that grows with each fix. */
function useTrackLines(track) {
  const earlierTrack = useSelector(selectTrack, isSameStretch);
  const earlierPoints = useMemo(() => decodePolyline(earlierTrack.geometry), [earlierTrack]);
  const lines = [
    { id: 'track', points: earlierPoints },
    { id: 'recentTrack', points: getPointsSince(track, earlierTrack) },
  ];
  return lines.filter((line) => line.points.length >= 2);
}

export default function RecorderView({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { guidance } = useServices();
  const { askConfirmation, showMenu, showError } = useOverlays();
  const location = useSelector(selectLocation);
  const track = useSelector(selectTrack);
  const lines = useTrackLines(track);
  const panelStyle = {
    ...usePagePadding(),
    paddingBottom: useBottomInset(),
    backgroundColor: colors.page,
  };
  const isSavable = track.distanceM >= MIN_RECORDING_DISTANCE_M;
  const endRecording = () => guidance.end().catch(showError);

  async function confirmDiscard() {
    const isConfirmed = await askConfirmation({
      title: t('recording.discardTitle'),
      message: t(isSavable ? 'recording.discardMessage' : 'recording.tooShort'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('recording.keepRecording'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    guidance.discardRecording();
    await endRecording();
  }

  const finishRecording = isSavable ? endRecording : confirmDiscard;
  usePreventRemove(true, () => {
    const items = [
      { icon: 'check', label: t('recording.finish'), onPress: finishRecording },
      {
        icon: 'trash-can-outline',
        label: t('recording.discard'),
        isDestructive: true,
        onPress: confirmDiscard,
      },
    ];
    showMenu({ title: t('recording.stopTitle'), items });
  });

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOnBrand />
      <View style={styles.mapArea}>
        <RouteMap
          accessibilityLabel={t('recording.mapLabel')}
          isInteractive={false}
          lines={lines}
          markers={location ? [createPuckMarker(location)] : []}
          camera={location && { center: { lat: location.lat, lon: location.lon }, zoom: MAP_ZOOM }}
          padding={MAP_PADDING}
          style={StyleSheet.absoluteFill}
        />
        <AppHeader
          title={session.title}
          subtitle={t(location ? 'recording.active' : 'recording.waitingForGps')}
        />
      </View>
      <View style={[styles.panel, panelStyle]}>
        <TripStats {...track} elapsedDurationS={(track.endedAtMs - track.startedAtMs) / 1000} />
        <Button label={t('recording.finish')} icon="stop" onPress={finishRecording} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapArea: { flex: 1, marginBottom: -radii.lg },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    ...shadows.raised,
  },
});
