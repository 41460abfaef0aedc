import { CORRIDOR_RADIUS_M } from '@cavalcade/core/pack/corridor';
import { sumValues } from '@cavalcade/core/sums';
import { formatTotalDistance } from '@cavalcade/core/text/format';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AccountGate from '../components/layout/AccountGate';
import AppHeader from '../components/layout/AppHeader';
import ListScreen from '../components/layout/ListScreen';
import SyncNotice from '../components/layout/SyncNotice';
import LapsedNotice from '../components/offline/LapsedNotice';
import NoDownloads from '../components/offline/NoDownloads';
import PackCard from '../components/offline/PackCard';
import { formatSize } from '../components/offline/packDisplay';
import Text from '../components/ui/Text';
import { useServices } from '../context/ServicesContext';
import { useIsFreeUser } from '../hooks/useIsFreeUser';
import { useUnits } from '../hooks/useUnits';
import { useMe } from '../queries/me';
import { selectPacks } from '../store/packs';

export default function DownloadsScreen() {
  const { t } = useTranslation();
  const { checkForUpdates } = useServices().packs;
  const packs = useSelector(selectPacks);
  const units = useUnits();
  const userQuery = useMe();
  const isLocked = useIsFreeUser();

  useEffect(() => {
    checkForUpdates();
  }, [checkForUpdates]);

  const files = packs.map((pack) => pack.file).filter(Boolean);
  const size = formatSize(sumValues(files, (file) => file.byteCount));
  const subtitle = files.length > 0 && t('offline.summary', { count: files.length, size });
  const explanation = packs.length > 0 && (
    <Text variant="caption" color="textSecondary" align="center">
      {t('offline.explanation', { radius: formatTotalDistance(CORRIDOR_RADIUS_M, units) })}
    </Text>
  );

  return (
    <AccountGate title={t('offline.title')} message={t('offline.signIn')}>
      <ListScreen
        header={<AppHeader title={t('offline.title')} subtitle={subtitle} />}
        query={userQuery}
        items={packs}
        keyExtractor={(pack) => pack.routeId}
        renderItem={({ item }) => <PackCard pack={item} isLocked={isLocked} />}
        onRefresh={checkForUpdates}
        listHeader={
          <>
            <SyncNotice />
            {isLocked && packs.length > 0 && <LapsedNotice />}
          </>
        }
        listFooter={explanation}
        empty={<NoDownloads isLocked={isLocked} />}
      />
    </AccountGate>
  );
}
