import { STRIP_HOUR_COUNT } from '@cavalcade/core/conditions/forecast';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import HourCell from './HourCell';

/** The weather of `hours` side by side. It scrolls when there are more than fit a phone. */
export default function HourStrip({ hours, timeZone }) {
  const isScrolling = hours.length > STRIP_HOUR_COUNT;
  const cellStyle = isScrolling ? styles.scrollingCell : styles.fixedCell;
  const cells = hours.map((hour) => (
    <HourCell key={hour.time} hour={hour} timeZone={timeZone} style={cellStyle} />
  ));
  if (!isScrolling) return <View style={styles.strip}>{cells}</View>;
  return (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {cells}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  fixedCell: { flex: 1 },
  scrollingCell: { flexGrow: 1, width: 62 },
});
