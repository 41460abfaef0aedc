import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import PuckSymbol from './PuckSymbol';

/** The part of a marker that is centered on its coordinate. */
export default function MarkerSymbol({ kind, label, icon, color, headingDeg, isSelected }) {
  const { colors } = useTheme();
  const discStyle = [
    styles.disc,
    styles[kind],
    { borderColor: colors.onBrand },
    isSelected && styles.selected,
  ];
  const fillColor = isSelected ? colors.highlight : (color ?? colors.brand);

  if (kind === 'puck') return <PuckSymbol headingDeg={headingDeg} />;
  if (kind === 'icon') {
    return (
      <View style={[discStyle, { backgroundColor: color ?? colors.highlight }]}>
        <Icon name={icon} size={19} color={color ? 'onBrand' : 'onHighlight'} />
      </View>
    );
  }
  return (
    <View style={[discStyle, { backgroundColor: fillColor }]}>
      {kind === 'stop' && (
        <Text
          variant="small"
          color={isSelected ? 'onHighlight' : 'onBrand'}
          allowFontScaling={false}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  stop: { minWidth: 30, height: 30, paddingHorizontal: 3 },
  shapingPoint: { width: 15, height: 15 },
  driver: { width: 22, height: 22, borderWidth: 3 },
  icon: { width: 34, height: 34 },
  selected: { transform: [{ scale: 1.2 }] },
});
