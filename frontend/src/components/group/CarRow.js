import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useUnits } from '../../hooks/useUnits';
import { formatCarGap, formatCarStatus } from '../../services/live/carText';
import { radii } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text, { MAX_FONT_SCALE } from '../ui/Text';
import CarAvatar from './CarAvatar';

// On a narrow phone the gap wraps, which leaves the width to the name.
const WRAPPED_GAP_WIDTH = 58;

/** One row of the virtualized list. Together the rows look like one card. */
export default function CarRow({ car, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const units = useUnits();
  const isNarrow = useIsNarrowWindow();
  const title = car.isSelf ? t('group.you') : car.label;
  const gap = car.isSelf || car.hasLeft ? null : formatCarGap(car, units);
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {!isFirst && <Divider />}
      <Row
        leading={<CarAvatar car={car} />}
        title={title}
        subtitle={formatCarStatus(car)}
        label={joinDetails([title, gap])}
        onPress={onPress}
        trailing={
          gap && (
            <Text
              variant="strong"
              color={car.isFaded ? 'textSecondary' : 'text'}
              align="right"
              style={[
                styles.gap,
                isNarrow && { maxWidth: WRAPPED_GAP_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
              ]}
            >
              {gap}
            </Text>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  gap: { fontSize: 14 },
});
