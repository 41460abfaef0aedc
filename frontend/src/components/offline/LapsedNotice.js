import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';

/** Tells a former subscriber that the stored packs are not in use. */
export default function LapsedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'offline' });
  return (
    <Notice
      icon="lock-outline"
      title={t('offline.lapsed.title')}
      message={t('offline.lapsed.message')}
      action={{ label: t('offline.lapsed.action'), onPress: openPaywall }}
    />
  );
}
