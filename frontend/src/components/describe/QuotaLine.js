import { FREE_AI_PLANS_PER_DAY } from '@cavalcade/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { useIsSubscriber, useMe } from '../../queries/me';
import Text from '../ui/Text';

export default function QuotaLine() {
  const { t } = useTranslation();
  const user = useMe().data;
  const isSubscriber = useIsSubscriber();
  if (!user) return null;
  const count = FREE_AI_PLANS_PER_DAY - user.aiPlansToday;
  const freeKey = count > 0 ? 'remaining' : 'used';
  return (
    <Text variant="label" color="textSecondary" align="center">
      {t(`describe.quota.${isSubscriber ? 'unlimited' : freeKey}`, {
        count,
        limit: FREE_AI_PLANS_PER_DAY,
      })}
    </Text>
  );
}
