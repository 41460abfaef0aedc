import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

// Content fades out behind the bar, so that no cut line of text shows below it.
const FADE_LOCATIONS = [0, 0.6];

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  // On a wide window the fade would cover a map and its credit.
  const isWide = useIsWideWindow();
  return (
    <View style={[styles.position, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      {!isWide && (
        <LinearGradient
          colors={[`${colors.page}00`, colors.page]}
          locations={FADE_LOCATIONS}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
      )}
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.raised, borderColor: colors.divider }]}
      >
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: isSelected ? colors.highlight : colors.raised },
                ]}
              >
                <Icon name={icon} color={isSelected ? 'onHighlight' : 'textSecondary'} />
              </View>
              <Text
                variant={isSelected ? 'small' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: 440,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    ...shadows.raised,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radii.pill },
  label: { fontSize: 11 },
});
