import { getDirectionsUrl } from '@cavalcade/core/drive/meetingPlace';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { EVENT_ICONS, formatEventSpan } from '../../utils/eventDisplay';
import RouteMap from '../map/RouteMap';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const VENUE_ZOOM = 13;

/** The map, address and hours of `event`. */
export default function EventVenue({ event }) {
  const { t } = useTranslation();
  const { showError } = useOverlays();
  const point = { lat: event.lat, lon: event.lon };
  const directionsUrl = getDirectionsUrl(event);
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.map}>
        <RouteMap
          isInteractive={false}
          accessibilityLabel={t('events.detail.map')}
          markers={[{ id: 'venue', kind: 'icon', icon: EVENT_ICONS[event.kind], ...point }]}
          camera={{ center: point, zoom: VENUE_ZOOM, durationMs: 0 }}
        />
      </View>
      <Row
        role="link"
        icon="map-marker-outline"
        title={event.address || t('events.detail.venue')}
        subtitle={t('events.detail.openMaps')}
        trailing={<Icon name="directions" color="textSecondary" />}
        onPress={() => Linking.openURL(directionsUrl).catch(showError)}
      />
      <Divider />
      <Row
        icon="clock-outline"
        title={formatEventSpan(event)}
        subtitle={t('events.detail.localTime')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: 170 },
});
