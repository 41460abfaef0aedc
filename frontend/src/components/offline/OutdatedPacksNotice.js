import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePackActions } from '../../hooks/usePackActions';
import { useIsSubscriber } from '../../queries/me';
import { getPackStatus, selectPacks } from '../../store/packs';
import Notice from '../ui/Notice';
import { STATUS_STYLES } from './packDisplay';

/** Prompts a subscriber to update every stale pack. */
export default function OutdatedPacksNotice() {
  const { t } = useTranslation();
  const { downloadAgain } = usePackActions();
  const isSubscriber = useIsSubscriber();
  const stalePacks = useSelector(selectPacks).filter((pack) => getPackStatus(pack) === 'stale');
  if (!isSubscriber || stalePacks.length === 0) return null;

  const values = { count: stalePacks.length, title: stalePacks[0].title };
  return (
    <Notice
      {...STATUS_STYLES.stale}
      title={t('offline.outdated.title', values)}
      message={t('offline.outdated.message', values)}
      action={{ label: t('offline.update'), onPress: () => stalePacks.forEach(downloadAgain) }}
    />
  );
}
