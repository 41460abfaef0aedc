import { formatDateWithYear } from '@cavalcade/core/text/dateTime';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnReview } from '../../queries/reviews';
import ThumbnailCard from '../route/ThumbnailCard';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import ReviewSheet from './ReviewSheet';
import Stars from './Stars';

/** `storedReview` is an item of `useMyReviews`. */
export default function MyReviewCard({ storedReview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const road = { id: storedReview.roadId, name: storedReview.roadName };
  const review = useOwnReview(road.id, storedReview);
  const [isEditing, setIsEditing] = useState(false);
  if (!review) return null;
  return (
    <>
      <ThumbnailCard
        geometry={storedReview.roadGeometry}
        title={road.name}
        subtitle={review.isPending ? t('sync.pending') : formatDateWithYear(review.updatedAt)}
        onPress={() => navigation.navigate('RoadDetail', { roadId: road.id })}
        action={
          <IconButton
            icon="pencil-outline"
            variant="plain"
            label={t('discover.review.edit', { name: road.name })}
            onPress={() => setIsEditing(true)}
          />
        }
      >
        <Stars rating={review.stars} label={t('discover.rating.stars', { count: review.stars })} />
        {Boolean(review.text) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {review.text}
          </Text>
        )}
      </ThumbnailCard>
      {isEditing && <ReviewSheet road={road} review={review} onClose={() => setIsEditing(false)} />}
    </>
  );
}
