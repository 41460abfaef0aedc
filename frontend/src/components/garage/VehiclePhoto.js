import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import Icon from '../ui/Icon';

/** `photo` is `{ id }`, with a `uri` until it is uploaded. The icon shows while there is no picture. */
export default function VehiclePhoto({ photo, icon = 'image-outline', iconSize = 28, style }) {
  const { api } = useServices();
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.brand }, style]}>
      <Icon name={icon} size={iconSize} color="highlight" />
      {photo && (
        <Image
          source={{ uri: photo.uri ?? api.getUrl(`/photos/${photo.id}`) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
