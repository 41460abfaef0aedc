import { formatInstruction } from '@cavalcade/core/text/instructions';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useUnits';
import { describeBanner } from '../../services/guidance/bannerText';
import { fonts, radii, shadows, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import ManeuverIcon from './ManeuverIcon';

const ICON_SIZE = 60;
const MAX_FIGURE_LENGTH = 8;
const MAX_TITLE_SCALE = 1.15;

/** Keeps a line from breaking inside a final road number, such as "VT 108". */
function attachRoadNumber(text) {
  return text?.replace(/ (?=\d+\w?$)/, '\u00a0');
}

export default function ManeuverBanner({ summary, session, style }) {
  const { colors } = useTheme();
  const units = useUnits();
  const isFocused = useIsFocused();
  const banner = describeBanner(summary, { units, session });
  const { title, detail, maneuver, isAlert, rotationDeg = 0 } = banner;
  const iconColor = isAlert ? 'onHighlight' : 'highlight';
  const textColor = isAlert ? 'onHighlight' : 'onBrand';

  return (
    <View
      accessible
      aria-label={`${title}. ${maneuver ? formatInstruction(maneuver) : detail}`}
      style={[styles.banner, { backgroundColor: isAlert ? colors.highlight : colors.brand }, style]}
    >
      {isFocused && <StatusBar style={isAlert ? 'dark' : 'light'} />}
      <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
        {maneuver ? (
          <ManeuverIcon maneuver={maneuver} size={ICON_SIZE} color={iconColor} />
        ) : (
          <Icon name={banner.icon} size={ICON_SIZE} color={iconColor} />
        )}
      </View>
      <View style={styles.texts}>
        <Text
          color={textColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={title.length <= MAX_FIGURE_LENGTH ? styles.figure : styles.title}
        >
          {title}
        </Text>
        <Text color={textColor} numberOfLines={2} style={styles.detail}>
          {attachRoadNumber(detail)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    ...shadows.raised,
  },
  texts: { flex: 1 },
  figure: { fontFamily: fonts.bold, fontSize: 42 },
  title: { fontFamily: fonts.bold, fontSize: 26, marginVertical: spacing.xs },
  detail: { fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 25 },
});
