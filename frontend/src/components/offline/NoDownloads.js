import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Placeholder from '../ui/Placeholder';

/** Says how to get a first pack, or with `isLocked` what a subscription would add. */
export default function NoDownloads({ isLocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefix = isLocked ? 'offline.locked' : 'offline.empty';
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'offline' });
  const openRoutes = () => navigation.popTo('Home', { screen: 'Plan' });
  return (
    <Placeholder
      icon={isLocked ? 'signal-off' : 'tray-arrow-down'}
      title={t(`${prefix}.title`)}
      message={t(`${prefix}.message`)}
      action={{ label: t(`${prefix}.action`), onPress: isLocked ? openPaywall : openRoutes }}
    />
  );
}
