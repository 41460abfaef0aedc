import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import QueryState from '../ui/QueryState';
import Section from '../ui/Section';
import OtherReviews from './OtherReviews';
import OwnReviewCard from './OwnReviewCard';
import RatingSummary from './RatingSummary';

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
        {(reviews) => <OtherReviews road={road} reviews={reviews} />}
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
