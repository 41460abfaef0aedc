import { formatDistance } from '@cavalcade/core/text/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../theme/tokens';
import { DEFAULT_FILTERS, getLengthRanges } from '../../utils/roadFilters';
import Chip from '../ui/Chip';
import RegionSheet from './RegionSheet';

export default function RoadFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const units = useUnits();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const lengthRanges = getLengthRanges(units);

  function getLengthLabel(length) {
    const { minLengthM = 0, maxLengthM = 0 } = lengthRanges[length];
    return t(`discover.filters.lengths.${length}`, {
      min: formatDistance(minLengthM, units),
      max: formatDistance(maxLengthM, units),
    });
  }

  function showLengthMenu() {
    const items = Object.keys(lengthRanges).map((length) => ({
      label: getLengthLabel(length),
      isSelected: length === filters.length,
      onPress: () => onChange({ length }),
    }));
    showMenu({ title: t('discover.filters.length'), items });
  }

  function selectRegion(region) {
    setIsChoosingRegion(false);
    onChange({ region, bounds: null });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          hasMenu
          label={filters.region ?? t('discover.filters.anyRegion')}
          isSelected={Boolean(filters.region)}
          onPress={() => setIsChoosingRegion(true)}
        />
        <Chip
          hasMenu
          label={getLengthLabel(filters.length)}
          isSelected={filters.length !== DEFAULT_FILTERS.length}
          onPress={showLengthMenu}
        />
        <Chip
          icon={filters.isTopRated ? 'star' : 'star-outline'}
          label={t('discover.filters.topRated')}
          isSelected={filters.isTopRated}
          onPress={() => onChange({ isTopRated: !filters.isTopRated })}
        />
      </ScrollView>
      {isChoosingRegion && (
        <RegionSheet
          selectedRegion={filters.region}
          onSelect={selectRegion}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
