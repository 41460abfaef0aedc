import { DAYTIME } from '@cavalcade/core/conditions/popularTimes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../ui/Text';
import HeatmapCell from './HeatmapCell';
import HeatmapLegend from './HeatmapLegend';
import { formatBusiestHour, formatHourOfDay } from './trafficDisplay';

const HOURS = Array.from(
  { length: DAYTIME.endHour - DAYTIME.startHour },
  (_, index) => DAYTIME.startHour + index,
);
const AXIS_HOURS = [HOURS[0], HOURS[Math.floor(HOURS.length / 2)], HOURS.at(-1)];
const LABEL_WIDTH = 36;
const CELL_GAP = 3;

/** Traffic by weekday and daytime hour, with a dot on `departureCell`. */
export default function Heatmap({ heatmap, departureCell }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {heatmap.map((levels, weekdayIndex) => (
        <View
          key={weekdayIndex}
          accessible
          aria-label={formatBusiestHour(levels, weekdayIndex)}
          style={styles.row}
        >
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {t(`conditions.popularTimes.shortWeekdays.${weekdayIndex}`)}
          </Text>
          {HOURS.map((hour) => (
            <HeatmapCell
              key={hour}
              level={levels[hour]}
              isDeparture={
                weekdayIndex === departureCell.weekdayIndex && hour === departureCell.hour
              }
              style={styles.cell}
            />
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="caption" color="textSecondary">
            {formatHourOfDay(hour)}
          </Text>
        ))}
      </View>
      <HeatmapLegend
        hasUncountedHours={heatmap.some((levels) => HOURS.some((hour) => levels[hour] === null))}
        hasDeparture={HOURS.includes(departureCell.hour)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  label: { width: LABEL_WIDTH },
  cell: { flex: 1 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: LABEL_WIDTH + CELL_GAP,
  },
});
