import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import Icon from '../ui/Icon';
import PersonAvatar from '../ui/PersonAvatar';

const SIZE = 40;

export default function CarAvatar({ car }) {
  const { colors } = useTheme();
  if (car.isSelf) {
    return (
      <View style={[styles.own, { backgroundColor: colors.highlight }]}>
        <Icon name="navigation" size={SIZE / 2} color="onHighlight" />
      </View>
    );
  }
  if (car.hasLeft || car.isFaded) {
    const icon = car.hasLeft ? 'hand-wave-outline' : 'signal-off';
    return <PersonAvatar icon={icon} fill={colors.fieldBorder} size={SIZE} />;
  }
  return (
    <PersonAvatar
      name={car.anonymous ? null : car.label}
      colorKey={car.participantId}
      size={SIZE}
    />
  );
}

const styles = StyleSheet.create({
  own: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
