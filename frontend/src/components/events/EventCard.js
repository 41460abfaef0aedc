import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { radii, spacing } from '../../theme/tokens';
import {
  EVENT_ICONS,
  formatEventDistance,
  formatEventStart,
  formatLocality,
} from '../../utils/eventDisplay';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import EventCover from './EventCover';

/** `location` is the user's, or null. */
export default function EventCard({ event, location, hasReminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = formatEventDistance(event, location, useUnits());
  const start = formatEventStart(event);
  const locality = formatLocality(event);
  const badgeProps = event.isCancelled
    ? { label: t('events.cancelled'), tone: 'negative' }
    : { label: t(`events.kinds.${event.kind}`), icon: EVENT_ICONS[event.kind], tone: 'onBrand' };
  return (
    <Card
      isPadded={false}
      label={[event.title, badgeProps.label, start, locality, distance].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        <EventCover kind={event.kind} title={event.title} />
        <Badge {...badgeProps} />
        <View style={styles.titles}>
          <Text variant="heading" color="onBrand" numberOfLines={4}>
            {event.title}
          </Text>
          <Text variant="caption" color="onBrandSecondary" numberOfLines={2}>
            {locality}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        <Icon name="calendar-blank-outline" size={20} color="textSecondary" />
        <Text variant="label" style={styles.start}>
          {start}
        </Text>
        {hasReminder && <Icon name="bell-ring" size={18} color="star" />}
        {distance && <Badge label={distance} tone="neutral" style={styles.distance} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  cover: { minHeight: 152, justifyContent: 'space-between', gap: spacing.md, padding: spacing.lg },
  titles: { width: '56%', gap: spacing.xs },
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  start: { flex: 1 },
  distance: { alignSelf: 'center' },
});
