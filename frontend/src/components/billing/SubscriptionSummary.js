import { findPlan } from '@cavalcade/core/schemas/billing';
import { formatDateWithYear } from '@cavalcade/core/text/dateTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSubscriptionActive } from '../../services/currentUser';
import { spacing } from '../../theme/tokens';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

function describeActivePlan(t, user, subscription) {
  const date = formatDateWithYear(user.subscriptionExpiresAt, user.timeZone);
  if (!subscription) return t('billing.subscription.activeUntil', { date });
  const plan = t(`billing.plans.${findPlan(subscription.productId)}.name`);
  const willRenew = subscription.willRenew && subscription.status === 'active';
  return t(willRenew ? 'billing.subscription.renews' : 'billing.subscription.ends', { plan, date });
}

export default function SubscriptionSummary({ user, subscription }) {
  const { t } = useTranslation();
  const isSubscriber = isSubscriptionActive(user);
  return (
    <Card style={styles.card}>
      <IconTile icon={isSubscriber ? 'crown-outline' : 'steering'} size={56} />
      <View style={styles.texts}>
        <Text variant="title">{t(isSubscriber ? 'billing.name' : 'billing.freePlan')}</Text>
        <Text variant="caption" color="textSecondary">
          {isSubscriber
            ? describeActivePlan(t, user, subscription)
            : t('billing.subscription.freeSummary')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
