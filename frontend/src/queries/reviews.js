import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PERSISTED } from '../database/queryCache';
import { selectPendingWrites } from '../store/writes';
import { ROADS_KEY } from './roads';
import { usePagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

const ROAD_REVIEW_PAGE_SIZE = 10;
const MY_REVIEWS_KEY = [PERSISTED, 'myReviews'];

function getReviewPath(roadId) {
  return `/roads/${roadId}/review`;
}

function getReportPath(reviewId) {
  return `/reviews/${reviewId}/report`;
}

export function useRoadReviews(roadId) {
  return usePagedQuery({
    queryKey: [...ROADS_KEY, 'reviews', roadId],
    path: `/roads/${roadId}/reviews`,
    query: { limit: ROAD_REVIEW_PAGE_SIZE },
  });
}

export function useMyReviews() {
  return usePagedQuery({ queryKey: MY_REVIEWS_KEY, path: '/me/reviews' });
}

/** The user's `storedReview` of a road as it will be once the unsent writes have gone through. */
export function useOwnReview(roadId, storedReview) {
  const write = useSelector(selectPendingWrites).findLast(
    ({ path }) => path === getReviewPath(roadId),
  );
  if (!write) return storedReview;
  return write.method === 'DELETE' ? null : { ...write.body, isPending: true };
}

export function useSaveReview({ id, name }) {
  const { t } = useTranslation();
  return useWrite((body) => ({
    method: 'PUT',
    path: getReviewPath(id),
    body,
    label: t('discover.review.writes.save', { name }),
    invalidates: [ROADS_KEY, MY_REVIEWS_KEY],
  }));
}

export function useDeleteReview({ id, name }) {
  const { t } = useTranslation();
  return useWrite(() => ({
    method: 'DELETE',
    path: getReviewPath(id),
    label: t('discover.review.writes.delete', { name }),
    invalidates: [ROADS_KEY, MY_REVIEWS_KEY],
  }));
}

/** Returns `hasUnsentReport(review)`. Once a report is sent, the server leaves the review out. */
export function useHasUnsentReport() {
  const writes = useSelector(selectPendingWrites);
  return (review) => writes.some(({ path }) => path === getReportPath(review.id));
}

export function useReportReview({ name }) {
  const { t } = useTranslation();
  return useWrite((review) => ({
    method: 'POST',
    path: getReportPath(review.id),
    label: t('discover.review.writes.report', { name }),
    invalidates: [ROADS_KEY],
  }));
}
