import { formatDistance } from '@cavalcade/core/text/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../theme/tokens';
import { getLengthRanges } from '../../utils/roadFilters';
import Chip from '../ui/Chip';
import FilterChip from '../ui/FilterChip';
import RegionSheet from './RegionSheet';

export default function RoadFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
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
        <FilterChip
          title={t('discover.filters.length')}
          value={filters.length}
          values={Object.keys(lengthRanges)}
          getLabel={getLengthLabel}
          onChange={(length) => onChange({ length })}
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
