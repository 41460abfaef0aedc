import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import Notice from '../ui/Notice';
import Placeholder from '../ui/Placeholder';
import QueryState from '../ui/QueryState';

/** Renders `children` only with precise location. `query` comes from `useLocationPermissions`. */
export default function LocationGate({ query, children }) {
  const { t } = useTranslation();
  const checkAction = {
    label: t('guidance.permission.checkAgain'),
    onPress: () => query.refetch(),
  };
  // A web page cannot open the browser's settings.
  const settingsAction =
    Platform.OS === 'web'
      ? checkAction
      : { label: t('openSettings'), onPress: () => Linking.openSettings() };

  function renderContent({ foreground, background }) {
    if (foreground !== 'granted') {
      const prefix = `guidance.permission.${foreground === 'approximate' ? 'approximate' : 'denied'}`;
      return (
        <Placeholder
          icon="map-marker-off-outline"
          title={t(`${prefix}.title`)}
          message={t(`${prefix}.message`)}
          action={settingsAction}
        />
      );
    }
    return (
      <>
        {background === 'denied' && (
          <Notice
            icon="cellphone-lock"
            message={t('guidance.permission.backgroundWarning')}
            action={settingsAction}
          />
        )}
        {children}
      </>
    );
  }

  return <QueryState query={query}>{renderContent}</QueryState>;
}
