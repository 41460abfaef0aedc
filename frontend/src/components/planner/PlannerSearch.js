import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_QUERY_LENGTH, usePlaceSearch } from '../../queries/places';
import { shadows, spacing } from '../../theme/tokens';
import BackButton from '../layout/BackButton';
import Card from '../ui/Card';
import SearchField, { SEARCH_FIELD_HEIGHT } from '../ui/SearchField';
import PlaceResults from './PlaceResults';

// The results end above the keyboard.
const RESULTS_HEIGHT_FRACTION = 0.42;

/** The back button and the floating place search. `onSelect` receives the chosen place. */
export default function PlannerSearch({ near, mapInsets, onSelect }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const query = usePlaceSearch(text, near);

  function selectPlace(place) {
    setText('');
    Keyboard.dismiss();
    onSelect(place);
  }

  function selectFirstPlace() {
    if (query.isCurrent && query.data?.length > 0) selectPlace(query.data[0]);
  }

  return (
    <View
      style={[styles.position, { top: insets.top, left: mapInsets.left, right: mapInsets.right }]}
    >
      <View style={styles.row}>
        <BackButton variant="raised" size={SEARCH_FIELD_HEIGHT} />
        <SearchField
          label={t('planner.search.label')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectFirstPlace}
          style={styles.field}
        />
      </View>
      {text.trim().length >= MIN_QUERY_LENGTH && (
        <Card
          isPadded={false}
          style={[shadows.raised, { maxHeight: height * RESULTS_HEIGHT_FRACTION }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <PlaceResults query={query} onSelect={selectPlace} />
          </ScrollView>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    maxWidth: 520,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1, ...shadows.raised },
});
