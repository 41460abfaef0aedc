import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import {
  EVENT_ICONS,
  formatEventDistance,
  formatEventStart,
  formatLocality,
} from '../../utils/eventDisplay';
import Badge from '../ui/Badge';
import CoverCard from '../ui/CoverCard';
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
    <CoverCard
      label={[event.title, badgeProps.label, start, locality, distance].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      cover={<EventCover kind={event.kind} title={event.title} />}
      coverHeight={152}
      badgeProps={badgeProps}
      dateText={start}
      trailing={
        <>
          {hasReminder && <Icon name="bell-ring" size={18} color="star" />}
          {distance && <Badge label={distance} tone="neutral" style={styles.distance} />}
        </>
      }
    >
      <Text variant="heading" color="onBrand" numberOfLines={4}>
        {event.title}
      </Text>
      <Text variant="caption" color="onBrandSecondary" numberOfLines={2}>
        {locality}
      </Text>
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  distance: { alignSelf: 'center' },
});
