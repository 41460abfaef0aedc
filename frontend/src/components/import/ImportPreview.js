import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { spacing } from '../../theme/tokens';
import BackButton from '../layout/BackButton';
import ScreenStatusBar from '../layout/ScreenStatusBar';
import MapSheet, { useMapSheetLayout } from '../map/MapSheet';
import RouteMap from '../map/RouteMap';
import { useRouteLines } from '../map/useRouteLines';
import Button from '../ui/Button';
import ImportSummary from './ImportSummary';

const SINGLE_STOP_ZOOM = 13;

function getCamera({ geometry, stops }) {
  if (stops.length === 1) return { center: stops[0], zoom: SINGLE_STOP_ZOOM };
  return { bounds: getBounds(geometry ? decodePolyline(geometry) : stops) };
}

export default function ImportPreview({ reply, onSelectPart, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openPlanner = useOpenPlanner();
  const { Scroll, contentStyle, mapInsets } = useMapSheetLayout({ hasFooter: true });
  const lines = useRouteLines(reply);
  const camera = useMemo(() => getCamera(reply), [reply]);
  useDismissKey(onClose);

  function openInPlanner() {
    const { notices, parts, partIndex, ...draft } = reply;
    openPlanner({ draft }, { isReplacing: true });
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <RouteMap
        accessibilityLabel={t('imports.preview.map')}
        lines={lines}
        markers={createStopMarkers(reply.stops)}
        camera={camera}
        padding={mapInsets}
      />
      <BackButton
        variant="raised"
        onPress={onClose}
        style={[styles.backButton, { top: insets.top, left: mapInsets.left }]}
      />
      <MapSheet footer={<Button label={t('imports.preview.open')} onPress={openInPlanner} />}>
        <Scroll contentContainerStyle={contentStyle}>
          <ImportSummary reply={reply} onSelectPart={onSelectPart} />
        </Scroll>
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', marginTop: spacing.md, marginLeft: spacing.lg },
});
