import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { getPersonColor } from '../../utils/personColor';
import Icon from './Icon';
import Text from './Text';

/** The initial of `name`, or `icon` without one. `colorKey` selects a stable fill. */
export default function PersonAvatar({ name, icon = 'car', colorKey, fill, size = 40, style }) {
  const backgroundColor = fill ?? getPersonColor(colorKey ?? name ?? icon);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {name ? (
        <Text
          variant="strong"
          color="onBrand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {Array.from(name)[0].toUpperCase()}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} color="onBrand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
