import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import RouteMap from '../map/RouteMap';
import { useRouteLines } from '../map/useRouteLines';
import Card from '../ui/Card';

const STREET_ZOOM = 14;

/** A still map of the meeting place at `point`, with the part of `route` that passes it. */
export default function MeetingMap({ point, route }) {
  const { t } = useTranslation();
  const lines = useRouteLines(route ?? null);
  return (
    <Card isPadded={false} style={styles.card}>
      <RouteMap
        isInteractive={false}
        accessibilityLabel={t('drives.detail.meetingMap')}
        lines={lines}
        markers={[{ id: 'meetingPlace', kind: 'icon', icon: 'flag', ...point }]}
        camera={{ center: point, zoom: STREET_ZOOM, durationMs: 0 }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 180 },
});
