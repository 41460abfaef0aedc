import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import Text from './Text';

/** The number of a stop, as on its map pin. */
export default function NumberDisc({ number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { backgroundColor: colors.brand, borderColor: colors.brandOutline }]}
    >
      <Text variant="small" color="onBrand" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
