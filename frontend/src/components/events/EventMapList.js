import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import PagedList from '../layout/PagedList';
import { useMapSheetLayout } from '../map/MapSheet';
import Button from '../ui/Button';
import Placeholder from '../ui/Placeholder';
import Text from '../ui/Text';
import EventRow from './EventRow';

const SKELETON_HEIGHTS = [84, 84, 84];

function renderEvent({ item }) {
  return <EventRow event={item} />;
}

/** The events of `query` or, while a marker is selected, only its `venueEvents`. */
export default function EventMapList({ query, venueEvents, onShowAll }) {
  const { t } = useTranslation();
  const { List, contentStyle } = useMapSheetLayout();
  const isVenueSelected = venueEvents.length > 0;
  return (
    <PagedList
      as={List}
      query={query}
      items={isVenueSelected ? venueEvents : query.data}
      renderItem={renderEvent}
      skeletonHeights={SKELETON_HEIGHTS}
      contentContainerStyle={contentStyle}
      header={
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {t(isVenueSelected ? 'events.map.venueTitle' : 'events.map.title')}
          </Text>
          {isVenueSelected && (
            <Button isCompact variant="plain" label={t('events.map.showAll')} onPress={onShowAll} />
          )}
        </View>
      }
      empty={
        <Placeholder
          icon="map-search-outline"
          title={t('events.map.emptyTitle')}
          message={t('events.map.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
