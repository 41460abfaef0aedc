import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { useRouteExport } from '../../hooks/useRouteExport';
import { useDeleteRoute } from '../../queries/routes';
import IconButton from '../ui/IconButton';

export default function RouteMenuButton({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showError, showMenu } = useOverlays();
  const openPlanner = useOpenPlanner();
  const deletion = useDeleteRoute();
  const { exportGpx, openRouteSheet, isExporting } = useRouteExport({
    routeId: route.id,
    title: route.title,
  });

  async function deleteRoute() {
    const isConfirmed = await askConfirmation({
      title: t('planner.detail.deleteTitle'),
      message: t('planner.detail.deleteMessage', { title: route.title }),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(route, { onSuccess: () => navigation.goBack(), onError: showError });
    }
  }

  const items = [
    {
      icon: 'video-3d',
      label: t('planner.preview'),
      onPress: () => navigation.navigate('Preview3d', { routeId: route.id }),
    },
    { icon: 'file-export-outline', label: t('imports.export.gpx'), onPress: exportGpx },
    { icon: 'printer-outline', label: t('imports.export.sheet'), onPress: openRouteSheet },
    {
      icon: 'content-copy',
      label: t('planner.detail.duplicate'),
      onPress: () =>
        openPlanner({
          draft: { ...route, title: t('planner.detail.copyTitle', { title: route.title }) },
        }),
    },
    {
      icon: 'trash-can-outline',
      label: t('planner.detail.delete'),
      isDestructive: true,
      onPress: deleteRoute,
    },
  ];

  return (
    <IconButton
      icon="dots-horizontal"
      variant="onBrand"
      label={t('more')}
      isLoading={isExporting || deletion.isPending}
      onPress={() => showMenu({ title: route.title, items })}
    />
  );
}
