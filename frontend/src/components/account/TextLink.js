import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function TextLink({ label, color, ...touchableProps }) {
  return (
    <Touchable label={label} style={styles.link} {...touchableProps}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
