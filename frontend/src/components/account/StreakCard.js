import { MIN_STREAK_DISTANCE_M } from '@cavalcade/core/recording/streak';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { formatDistance } from '@cavalcade/core/text/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useUnits';
import { radii } from '../../theme/tokens';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const DAY_OFFSETS = [6, 5, 4, 3, 2, 1, 0];

/** The last seven days, ending today, and whether each belongs to the current streak. */
function listRecentDays({ streakDays, lastDriveDate, timeZone }) {
  const today = parseISO(getLocalDate(new Date(), timeZone));
  const lastDriveOffset = lastDriveDate
    ? differenceInCalendarDays(today, parseISO(lastDriveDate))
    : 0;
  return DAY_OFFSETS.map((offset) => ({
    offset,
    initial: subDays(today, offset).toLocaleDateString('en-US', { weekday: 'narrow' }),
    isInStreak: offset >= lastDriveOffset && offset < lastDriveOffset + streakDays,
  }));
}

function getMessageKey(streakDays, hasDrivenToday) {
  if (streakDays === 0) return 'account.streak.start';
  return hasDrivenToday ? 'account.streak.safe' : 'account.streak.keep';
}

export default function StreakCard({ user }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const distance = formatDistance(MIN_STREAK_DISTANCE_M, useUnits());
  const days = listRecentDays(user);

  return (
    <Card>
      <View aria-hidden style={styles.week}>
        {days.map(({ offset, initial, isInStreak }) => (
          <View
            key={offset}
            style={[
              styles.day,
              offset === 0 && styles.today,
              {
                backgroundColor: isInStreak ? colors.highlight : colors.page,
                borderColor: colors.text,
              },
            ]}
          >
            {isInStreak ? (
              <Icon name="fire" size={18} color="onHighlight" />
            ) : (
              <Text variant="small" color="textSecondary" allowFontScaling={false}>
                {initial}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t(getMessageKey(user.streakDays, days.at(-1).isInStreak), { distance })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-around' },
  day: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 2 },
});
