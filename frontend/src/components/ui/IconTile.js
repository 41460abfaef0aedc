import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

/** An icon on a soft yellow tile. */
export default function IconTile({ icon, size = 40 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.35 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors.highlightSurface }]}>
      <Icon name={icon} size={size * 0.52} color="onHighlightSurface" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
