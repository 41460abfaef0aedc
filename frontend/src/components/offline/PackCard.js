import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenPackRoute } from '../../hooks/useOpenPackRoute';
import { usePackActions } from '../../hooks/usePackActions';
import { useUnits } from '../../hooks/useUnits';
import { getPackStatus } from '../../store/packs';
import { joinDetails } from '../../utils/joinDetails';
import ThumbnailCard from '../route/ThumbnailCard';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import PackActivity from './PackActivity';
import { formatSize, STATUS_STYLES } from './packDisplay';

/** `isLocked` shows the pack of a former subscriber, which guidance does not use. */
export default function PackCard({ pack, isLocked }) {
  const { t } = useTranslation();
  const units = useUnits();
  const openPackRoute = useOpenPackRoute();
  const { deletePack } = usePackActions();
  const { routeId, title, distanceM, file } = pack;
  const status = getPackStatus(pack);
  const canDelete = Boolean(file) || status === 'failed';
  const badge = isLocked
    ? { icon: 'lock-outline', tone: 'neutral', label: t('offline.lapsed.badge') }
    : { ...STATUS_STYLES[status], label: t(`offline.status.${status}`) };
  const figures = [
    distanceM && formatDistance(distanceM, units),
    file && formatSize(file.byteCount),
  ];

  return (
    <Card isPadded={false}>
      <ThumbnailCard
        geometry={pack.coverGeometry}
        title={title}
        subtitle={joinDetails(figures)}
        style={styles.summary}
        onPress={() => openPackRoute(routeId)}
        action={
          canDelete && (
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('offline.deleteLabel', { title })}
              onPress={() => deletePack(pack)}
            />
          )
        }
      >
        <Badge {...badge} style={styles.badge} />
      </ThumbnailCard>
      {status !== 'ready' && !isLocked && <PackActivity pack={pack} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { borderWidth: 0, boxShadow: [] },
  badge: { marginTop: 2 },
});
