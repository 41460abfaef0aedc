import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import QueryState from '../ui/QueryState';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import OwnReviewCard from './OwnReviewCard';
import RatingSummary from './RatingSummary';
import ReviewContent from './ReviewContent';

function renderOtherReviews(reviews) {
  const otherReviews = reviews.filter((review) => !review.isMine);
  if (otherReviews.length === 0) return null;
  return (
    <RowGroup>
      {otherReviews.map((review) => (
        <ReviewContent key={review.id} review={review} style={styles.review} />
      ))}
    </RowGroup>
  );
}

/** `query` is the result of `useRoadReviews`. */
export default function RoadReviews({ road, query }) {
  const { t } = useTranslation();
  return (
    <Section title={t('discover.detail.reviews')}>
      {road.ratingCount > 0 && <RatingSummary road={road} />}
      <OwnReviewCard
        road={road}
        title={t('discover.review.mine')}
        prompt={t('discover.review.prompt')}
      />
      <QueryState query={query} skeletonHeights={[96]}>
        {renderOtherReviews}
      </QueryState>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('discover.review.more')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  review: { padding: spacing.lg },
});
