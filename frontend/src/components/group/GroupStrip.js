import { clampValue } from '@cavalcade/core/geometry/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import { getPersonColor } from '../../utils/personColor';
import Card from '../ui/Card';
import Text from '../ui/Text';

const DOT_SIZE = 18;
const OWN_DOT_SIZE = 26;
// Part of the strip is divided evenly, so that cars nose to tail do not hide each other.
const EVEN_SHARE_PER_GAP = 0.06;
const MAX_EVEN_SHARE = 0.7;

/** The position of `cars[index]` on the strip, from 0 at the back to 1 at the front. */
function getStripFraction(cars, index) {
  const gapCount = cars.length - 1;
  const backM = cars.at(-1).progressM;
  const spreadM = cars[0].progressM - backM;
  const rankFraction = 1 - index / gapCount;
  if (spreadM <= 0) return rankFraction;
  const roadFraction = clampValue((cars[index].progressM - backM) / spreadM, 0, 1);
  const evenShare = Math.min(MAX_EVEN_SHARE, gapCount * EVEN_SHARE_PER_GAP);
  return evenShare * rankFraction + (1 - evenShare) * roadFraction;
}

function getDotStyle(car, colors) {
  if (car.isSelf) {
    return [styles.ownDot, { backgroundColor: colors.highlight, borderColor: colors.brandDark }];
  }
  const backgroundColor = car.isFaded ? colors.fieldBorder : getPersonColor(car.participantId);
  return { backgroundColor, borderColor: colors.onBrand };
}

/** Two or more `cars`, front first, as dots along the stretch of road that they cover. */
export default function GroupStrip({ cars }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const position = cars.findIndex((car) => car.isSelf) + 1;
  const labelKey = position > 0 ? 'group.stripLabel' : 'group.stripLabelWithoutViewer';
  return (
    <Card>
      <View aria-hidden style={styles.ends}>
        <Text variant="caption" color="textSecondary">
          {t(cars.at(-1).role === 'sweep' ? 'group.roles.sweep' : 'group.back')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(cars[0].role === 'lead' ? 'group.roles.lead' : 'group.front')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t(labelKey, { position, count: cars.length })}
        style={styles.strip}
      >
        <View style={[styles.road, { backgroundColor: colors.divider }]} />
        {cars.map((car, index) => (
          <View
            key={car.participantId}
            style={[
              styles.dot,
              getDotStyle(car, colors),
              { left: `${getStripFraction(cars, index) * 100}%` },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  strip: { height: OWN_DOT_SIZE, justifyContent: 'center', marginHorizontal: OWN_DOT_SIZE / 2 },
  road: { height: 6, borderRadius: radii.pill },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  ownDot: {
    zIndex: 1,
    width: OWN_DOT_SIZE,
    height: OWN_DOT_SIZE,
    marginLeft: -OWN_DOT_SIZE / 2,
    borderWidth: 3,
  },
});
