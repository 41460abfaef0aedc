import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useOwnReview } from '../../queries/reviews';
import { spacing } from '../../theme/tokens';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import ReviewContent from './ReviewContent';
import ReviewSheet from './ReviewSheet';
import StarPicker from './StarPicker';

/** The user's review of `road` under `title`, or stars to start one under `prompt`. */
export default function OwnReviewCard({ road, title, prompt = title }) {
  const { t } = useTranslation();
  const review = useOwnReview(road.id, road.myReview);
  const runSignedIn = useSignInGuard(t('discover.review.signIn'));
  const [editedStars, setEditedStars] = useState(null);
  return (
    <Card style={styles.stack}>
      {review ? (
        <View style={styles.row}>
          <View style={[styles.stack, styles.texts]}>
            <Text variant="strong">{title}</Text>
            <ReviewContent review={review} />
          </View>
          <IconButton
            icon="pencil-outline"
            variant="plain"
            label={t('discover.review.edit', { name: road.name })}
            onPress={() => setEditedStars(review.stars)}
          />
        </View>
      ) : (
        <>
          <Text variant="strong" align="center">
            {prompt}
          </Text>
          <StarPicker
            roadName={road.name}
            onChange={(stars) => runSignedIn(() => setEditedStars(stars))}
          />
        </>
      )}
      {editedStars !== null && (
        <ReviewSheet
          road={road}
          review={review}
          initialStars={editedStars}
          onClose={() => setEditedStars(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  texts: { flex: 1 },
});
