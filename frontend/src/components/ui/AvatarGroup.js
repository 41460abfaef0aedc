import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import PersonAvatar from './PersonAvatar';
import Text from './Text';

export const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 32;

/** Overlapping avatars. Each of `people` holds the props of a `PersonAvatar`. */
export default function AvatarGroup({ people, totalCount = people.length }) {
  const { colors } = useTheme();
  const visiblePeople = people.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = totalCount - visiblePeople.length;
  const outline = [styles.outline, { borderColor: colors.card }];
  return (
    <View aria-hidden style={styles.group}>
      {visiblePeople.map((person, index) => (
        <PersonAvatar key={index} {...person} size={AVATAR_SIZE} style={outline} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.count, outline, { backgroundColor: colors.neutralFill }]}>
          <Text variant="small" color="onBrand" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingLeft: spacing.sm },
  outline: { marginLeft: -spacing.sm, borderWidth: 2 },
  count: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
