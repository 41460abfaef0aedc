import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { useRoutes } from '../../queries/routes';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import Placeholder from '../ui/Placeholder';
import RouteChooser from './RouteChooser';

/** The first step of a new drive: choosing one of the saved routes, or making one. */
export default function RouteStep({ onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlanner = useOpenPlanner();
  const hasNoRoutes = useRoutes().data?.length === 0;
  const planAction = {
    label: t('drives.form.planRoute'),
    icon: 'map-marker-path',
    onPress: () => openPlanner(),
  };
  const importAction = {
    label: t('drives.form.importRoute'),
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('Import'),
  };
  return (
    <Screen
      header={
        <AppHeader title={t('drives.form.createTitle')} subtitle={t('drives.form.chooseRoute')} />
      }
      footer={
        !hasNoRoutes && (
          <>
            <Button variant="secondary" {...planAction} />
            <Button variant="plain" {...importAction} />
          </>
        )
      }
    >
      {hasNoRoutes ? (
        <Placeholder
          icon="road-variant"
          title={t('drives.form.noRoutesTitle')}
          message={t('drives.form.noRoutesMessage')}
          action={planAction}
          secondaryAction={importAction}
        />
      ) : (
        <RouteChooser onChoose={onChoose} />
      )}
    </Screen>
  );
}
