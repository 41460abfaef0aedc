import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOfflineMapInUse, selectIsOutsideCorridor } from '../../store/packs';
import StatusChip from '../guidance/StatusChip';

/** The chips of Navigation while there is no signal. */
export default function SignalStatus({ summary }) {
  const { t } = useTranslation();
  const isOfflineMapInUse = useSelector(selectIsOfflineMapInUse);
  const isOutsideCorridor = useSelector(selectIsOutsideCorridor);
  if (!isOfflineMapInUse) return <StatusChip icon="signal-off" text={t('noSignal')} />;

  const isPathMissing = summary.rejoinStatus !== null && summary.rejoinGeometry === null;
  return (
    <>
      <StatusChip icon="signal-off" text={t('offline.map.inUse')} />
      {isPathMissing && isOutsideCorridor && (
        <StatusChip icon="compass-outline" text={t('offline.map.outside')} />
      )}
      {summary.rejoinStatus === 'failed' && !isOutsideCorridor && (
        <StatusChip icon="compass-outline" text={t('guidance.status.noPath')} />
      )}
    </>
  );
}
