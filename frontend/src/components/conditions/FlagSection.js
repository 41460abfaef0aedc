import { useTranslation } from 'react-i18next';
import { useConditionFlags } from '../../queries/conditions';
import { useIsSubscriber, useMe } from '../../queries/me';
import { isPaywallError } from '../../services/apiClient';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import FlagList from './FlagList';
import LockedCard from './LockedCard';
import TripQueryState from './TripQueryState';

function FlagResults({ trip, flags, unknownKinds }) {
  const { t } = useTranslation();
  if (flags.length === 0 && unknownKinds.length === 0) {
    return (
      <Notice
        tone="positive"
        icon="check-circle-outline"
        title={t('conditions.flags.noneTitle')}
        message={t('conditions.flags.noneMessage')}
      />
    );
  }
  return (
    <>
      {unknownKinds.length > 0 && (
        <Notice
          tone="neutral"
          icon="help-circle-outline"
          title={t('conditions.flags.unknownTitle')}
          message={unknownKinds.map((kind) => t(`conditions.flags.kinds.${kind}`)).join(' · ')}
        />
      )}
      {flags.length > 0 && <FlagList route={trip.route} flags={flags} timeZone={trip.timeZone} />}
    </>
  );
}

export default function FlagSection({ trip }) {
  const { t } = useTranslation();
  const flagsQuery = useConditionFlags(trip);
  const isSubscriber = useIsSubscriber();
  const { isLoading: isAccountLoading } = useMe();
  const isLocked = (!isSubscriber && !isAccountLoading) || isPaywallError(flagsQuery.error);

  if (isLocked) {
    return (
      <Section title={t('conditions.flags.title')}>
        <LockedCard
          feature="conditions"
          icon="weather-windy"
          title={t('conditions.flags.lockedTitle')}
          message={t('conditions.flags.lockedMessage')}
          actionLabel={t('conditions.flags.unlock')}
        />
      </Section>
    );
  }
  return (
    <Section
      title={t('conditions.flags.title')}
      footnote={flagsQuery.data?.flags.length > 0 && t('conditions.flags.footnote')}
    >
      <TripQueryState query={flagsQuery} skeletonHeight={130}>
        {({ flags, unknownKinds }) => (
          <FlagResults trip={trip} flags={flags} unknownKinds={unknownKinds} />
        )}
      </TripQueryState>
    </Section>
  );
}
