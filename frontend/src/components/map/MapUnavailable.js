import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** Says in the unpadded area of a map why it is empty. */
export default function MapUnavailable({ message, padding }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.message, padding]}>
      <Icon name="map-outline" size={28} color="textSecondary" />
      <Text variant="strong" align="center">
        {t('map.unavailable')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
});
