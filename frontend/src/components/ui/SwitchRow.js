import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Row from './Row';

/** The whole row is the control, so the switch itself only shows the value. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.fieldBorder, true: colors.positiveFill }}
            thumbColor={colors.onBrand}
            activeThumbColor={colors.onBrand}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
