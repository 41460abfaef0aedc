import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyReviews } from '../../queries/reviews';
import AppHeader from '../layout/AppHeader';
import ListScreen from '../layout/ListScreen';
import SyncNotice from '../layout/SyncNotice';
import Placeholder from '../ui/Placeholder';
import MyReviewCard from './MyReviewCard';

export default function MyReviewList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMyReviews();
  return (
    <ListScreen
      header={<AppHeader title={t('discover.myReviews.title')} />}
      listHeader={<SyncNotice />}
      query={query}
      skeletonHeights={[106, 106, 106]}
      renderItem={({ item }) => <MyReviewCard storedReview={item} />}
      empty={
        <Placeholder
          icon="star-outline"
          title={t('discover.myReviews.emptyTitle')}
          message={t('discover.myReviews.emptyMessage')}
          action={{
            label: t('discover.myReviews.emptyAction'),
            onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
