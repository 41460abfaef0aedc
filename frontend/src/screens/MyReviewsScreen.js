import { useTranslation } from 'react-i18next';
import MyReviewList from '../components/discover/MyReviewList';
import AccountGate from '../components/layout/AccountGate';

export default function MyReviewsScreen() {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('discover.myReviews.title')} message={t('discover.myReviews.signedOut')}>
      <MyReviewList />
    </AccountGate>
  );
}
