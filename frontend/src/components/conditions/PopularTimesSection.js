import { useTranslation } from 'react-i18next';
import { usePopularTimes } from '../../queries/conditions';
import { isPaywallError } from '../../services/apiClient';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Heatmap from './Heatmap';
import LockedCard from './LockedCard';
import { formatQuietestWindow, formatTrafficSource, getDepartureCell } from './trafficDisplay';
import TripQueryState from './TripQueryState';

export default function PopularTimesSection({ trip }) {
  const { t } = useTranslation();
  const query = usePopularTimes(trip);
  const title = t('conditions.popularTimes.title');

  function renderPopularTimes({ status, heatmap, quietestWindow }) {
    if (status !== 'ready') {
      return (
        <Notice
          tone="neutral"
          icon="car-clock"
          title={t(`conditions.popularTimes.${status}.title`)}
          message={t(`conditions.popularTimes.${status}.message`)}
        />
      );
    }
    return (
      <Card>
        {quietestWindow && <Text variant="strong">{formatQuietestWindow(quietestWindow)}</Text>}
        <Heatmap heatmap={heatmap} departureCell={getDepartureCell(trip)} />
      </Card>
    );
  }

  if (isPaywallError(query.error)) {
    return (
      <Section title={title}>
        <LockedCard
          feature="popularTimes"
          icon="car-clock"
          title={t('conditions.popularTimes.lockedTitle')}
          message={t('conditions.popularTimes.lockedMessage')}
          actionLabel={t('conditions.popularTimes.unlock')}
        />
      </Section>
    );
  }
  return (
    <Section
      title={title}
      footnote={query.data?.status === 'ready' && formatTrafficSource(query.data)}
    >
      <TripQueryState query={query} skeletonHeight={220}>
        {renderPopularTimes}
      </TripQueryState>
    </Section>
  );
}
