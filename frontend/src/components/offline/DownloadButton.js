import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsFreeUser } from '../../hooks/useIsFreeUser';
import { usePackActions } from '../../hooks/usePackActions';
import { usePackDownload } from '../../hooks/usePackDownload';
import { getPackStatus, selectPack } from '../../store/packs';
import IconButton from '../ui/IconButton';
import { TONES } from '../ui/tones';
import { STATUS_STYLES } from './packDisplay';

/** The square button beside Start. It downloads the pack of `route` and then shows its status. */
export default function DownloadButton({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { showMenu } = useOverlays();
  const downloadPack = usePackDownload();
  const { cancelDownload, deletePack } = usePackActions();
  const pack = useSelector((state) => selectPack(state, route.id));
  const isFreeUser = useIsFreeUser();
  const startDownload = () => downloadPack(route);

  if (!pack || isFreeUser) {
    const label = t('offline.download');
    return (
      <IconButton variant="square" icon="tray-arrow-down" label={label} onPress={startDownload} />
    );
  }

  const status = getPackStatus(pack);
  const { icon, tone } = STATUS_STYLES[status];
  const needsDownload = status === 'stale' || status === 'failed';

  function openMenu() {
    showMenu({
      title: t(`offline.notice.${status}`),
      items: [
        {
          icon: 'tray-arrow-down',
          label: t('offline.menu.all'),
          onPress: () => navigation.navigate('Downloads', undefined, { pop: true }),
        },
        pack.download && {
          icon: 'close',
          label: t('offline.menu.cancel'),
          onPress: () => cancelDownload(pack),
        },
        pack.file && {
          icon: 'trash-can-outline',
          label: t('offline.menu.delete'),
          isDestructive: true,
          onPress: () => deletePack(pack),
        },
      ],
    });
  }

  return (
    <IconButton
      variant="square"
      icon={icon}
      label={t(`offline.button.${status}`)}
      isLoading={status === 'downloading'}
      style={{ backgroundColor: colors[TONES[tone].fill] }}
      onPress={needsDownload ? startDownload : openMenu}
    />
  );
}
