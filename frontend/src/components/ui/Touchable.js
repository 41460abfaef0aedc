import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a spoken label and visible feedback. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
