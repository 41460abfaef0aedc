import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useHasUnsentReport, useReportReview } from '../../queries/reviews';
import { spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import RowGroup from '../ui/RowGroup';
import ReviewContent from './ReviewContent';

/** Those of the `reviews` of `road` that other users wrote, each with a button to report it. */
export default function OtherReviews({ road, reviews }) {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useOverlays();
  const runSignedIn = useSignInGuard(t('discover.review.reportSignIn'));
  const reporting = useReportReview(road);
  const hasUnsentReport = useHasUnsentReport();

  async function requestReport(review) {
    const isConfirmed = await askConfirmation({
      title: t('discover.review.reportTitle'),
      message: t('discover.review.reportMessage'),
      confirmLabel: t('discover.review.reportConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    reporting.mutate(review, {
      onSuccess: () => showToast(t('discover.review.reported')),
      onError: showError,
    });
  }

  // `reviews` holds the review of a sent report until the list has been refetched.
  const lastReportedId = reporting.isSuccess ? reporting.variables.id : null;
  const visibleReviews = reviews.filter(
    (review) => !review.isMine && !hasUnsentReport(review) && review.id !== lastReportedId,
  );
  if (visibleReviews.length === 0) return null;
  return (
    <RowGroup>
      {visibleReviews.map((review) => (
        <View key={review.id} style={styles.row}>
          <ReviewContent review={review} style={styles.content} />
          <IconButton
            icon="flag-outline"
            variant="plain"
            label={t('discover.review.report')}
            style={styles.reportButton}
            onPress={() => runSignedIn(() => requestReport(review))}
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, padding: spacing.lg, paddingRight: 0 },
  reportButton: { margin: spacing.xs },
});
