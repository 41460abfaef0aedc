import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DiscoverMap from '../components/discover/DiscoverMap';
import RoadFilterChips from '../components/discover/RoadFilterChips';
import RoadList from '../components/discover/RoadList';
import ScreenStatusBar from '../components/layout/ScreenStatusBar';
import MapSheet, { useMapSheetLayout } from '../components/map/MapSheet';
import SearchField from '../components/ui/SearchField';
import { useRoadSearch } from '../hooks/useRoadSearch';
import { shadows, spacing } from '../theme/tokens';

const SNAP_INDEX = { middle: 1, full: 2 };

export default function DiscoverScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { mapInsets } = useMapSheetLayout();
  const search = useRoadSearch();
  const [selectedRoadId, setSelectedRoadId] = useState(null);
  // The ref stays null on a wide window, where the sheet is a side panel.
  const sheetRef = useRef(null);
  const moveSheet = (snapIndex) => sheetRef.current?.snapToIndex(snapIndex);

  function selectRoad(roadId) {
    Keyboard.dismiss();
    setSelectedRoadId(roadId);
    if (roadId) moveSheet(SNAP_INDEX.middle);
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <DiscoverMap search={search} selectedRoadId={selectedRoadId} onSelectRoad={selectRoad} />
      <View
        style={[styles.controls, { top: insets.top, left: mapInsets.left, right: mapInsets.right }]}
      >
        <SearchField
          label={t('discover.search')}
          value={search.text}
          onChangeText={search.changeText}
          onFocus={() => moveSheet(SNAP_INDEX.full)}
          onSubmitEditing={() => moveSheet(SNAP_INDEX.middle)}
          style={styles.searchField}
        />
        <RoadFilterChips filters={search.filters} onChange={search.changeFilters} />
      </View>
      <MapSheet ref={sheetRef}>
        <RoadList search={search} selectedRoadId={selectedRoadId} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    maxWidth: 520,
    gap: spacing.xs,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  searchField: { marginHorizontal: spacing.lg, ...shadows.raised },
});
