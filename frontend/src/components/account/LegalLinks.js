import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import TextLink from './TextLink';

/** Terms and Privacy, after any further `TextLink` in `children`. */
export default function LegalLinks({ color = 'textSecondary', children }) {
  const { t } = useTranslation();
  const { api } = useServices();
  return (
    <View style={styles.row}>
      {children}
      {['terms', 'privacy'].map((page) => (
        <TextLink
          key={page}
          role="link"
          label={t(`account.legal.${page}`)}
          color={color}
          onPress={() => Linking.openURL(api.getUrl(`/${page}`))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
