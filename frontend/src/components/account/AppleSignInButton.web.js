import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../ui/Button';

export default function AppleSignInButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('account.welcome.apple')}
      icon="apple"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Apple's guidelines allow only black or white.
  button: { backgroundColor: 'black' },
});
