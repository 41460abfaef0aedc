import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { getErrorText } from '../../i18n/errorText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';

export default function UnsentChangeCard({ write }) {
  const { t } = useTranslation();
  const { writeQueue } = useServices();
  const { askConfirmation } = useOverlays();
  const openPlanner = useOpenPlanner();
  const isRouteConflict = write.failure?.code === 'staleVersion';

  async function discardWrite() {
    const isConfirmed = await askConfirmation({
      title: t('sync.discardTitle'),
      message: write.label,
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.discardWrite(write);
  }

  async function keepAsNewRoute() {
    if (await openPlanner({ draft: write.body })) await writeQueue.discardWrite(write);
  }

  if (!write.failure) {
    return (
      <Card>
        <Badge tone="caution" icon="clock-outline" label={t('sync.pending')} />
        <Text variant="strong">{write.label}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Badge tone="negative" icon="alert-circle-outline" label={t('sync.refused')} />
      <Text variant="strong">{write.label}</Text>
      <Text variant="caption" color="textSecondary">
        {getErrorText(write.failure)}
      </Text>
      <WrapRow>
        {isRouteConflict ? (
          <Button
            isCompact
            variant="secondary"
            label={t('sync.openInPlanner')}
            onPress={keepAsNewRoute}
          />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('retry')}
            onPress={() => writeQueue.retryWrite(write)}
          />
        )}
        <Button
          isCompact
          variant="destructive"
          label={t('discard.confirm')}
          onPress={discardWrite}
        />
      </WrapRow>
    </Card>
  );
}
