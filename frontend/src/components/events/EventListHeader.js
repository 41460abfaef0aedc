import { EVENT_SORTS } from '@cavalcade/core/schemas/event';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/session';
import { spacing } from '../../theme/tokens';
import PageTitle from '../layout/PageTitle';
import SyncNotice from '../layout/SyncNotice';
import IconButton from '../ui/IconButton';
import SearchField from '../ui/SearchField';
import SegmentPicker from '../ui/SegmentPicker';
import EventFilterChips from './EventFilterChips';
import RangeChip from './RangeChip';

/** `search` is the result of `useEventSearch`. */
export default function EventListHeader({ search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const views = useSelector(selectIsSignedIn) ? [...EVENT_SORTS, 'reminders'] : EVENT_SORTS;
  const { kind, period } = search.filters;
  return (
    <>
      <PageTitle
        overline={t(search.location ? 'events.nearYou' : 'events.acrossCountry')}
        title={t('events.title')}
        actions={
          <IconButton
            icon="map-outline"
            label={t('events.map.open')}
            onPress={() => navigation.navigate('EventMap', { kind, period })}
          />
        }
      />
      <SegmentPicker
        label={t('events.view')}
        options={views.map((view) => ({ value: view, label: t(`events.views.${view}`) }))}
        value={search.view}
        onChange={search.changeView}
      />
      {search.view !== 'reminders' && (
        <>
          <SearchField
            label={t('events.search')}
            value={search.text}
            onChangeText={search.changeText}
          />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.chipRow}
            contentContainerStyle={styles.chips}
          >
            <EventFilterChips filters={search.filters} onChange={search.changeFilters} />
            {search.view === 'date' && <RangeChip search={search} />}
          </ScrollView>
        </>
      )}
      {search.query.data && <SyncNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { marginHorizontal: -spacing.xl },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
