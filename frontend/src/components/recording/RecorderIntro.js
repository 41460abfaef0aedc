import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import {
  useBackgroundPermissionRequest,
  useLocationPermissions,
} from '../../hooks/useLocationPermissions';
import LocationGate from '../guidance/LocationGate';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Placeholder from '../ui/Placeholder';

export default function RecorderIntro() {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const { showError } = useOverlays();
  const permissions = useLocationPermissions();
  const requestBackgroundPermission = useBackgroundPermissionRequest();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await requestBackgroundPermission();
      await guidance.startRecording();
    },
    onError: showError,
  });

  return (
    <Screen header={<AppHeader title={t('recording.title')} />}>
      <LocationGate query={permissions}>
        <Placeholder
          icon="map-marker-path"
          title={t('recording.introTitle')}
          message={t('recording.introMessage')}
          action={{
            label: t('recording.start'),
            icon: 'record-circle-outline',
            isLoading: isPending,
            onPress: () => mutate(),
          }}
        />
      </LocationGate>
    </Screen>
  );
}
