import { formatDateTime } from '@cavalcade/core/text/dateTime';
import { useNavigation } from '@react-navigation/native';
import { useUnits } from '../../hooks/useUnits';
import { formatRouteTotals } from '../../utils/driveDisplay';
import ThumbnailCard from '../route/ThumbnailCard';
import Text from '../ui/Text';
import RecordingBadge from './RecordingBadge';

export default function RecordingCard({ recording }) {
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <ThumbnailCard
      geometry={recording.coverGeometry}
      title={recording.title}
      subtitle={formatRouteTotals(
        { distanceM: recording.distanceM, durationS: recording.movingDurationS },
        units,
      )}
      onPress={() => navigation.navigate('RecordingDetail', { recordingId: recording.id })}
    >
      <Text variant="caption" color="textSecondary">
        {formatDateTime(recording.startedAt, recording.timeZone)}
      </Text>
      <RecordingBadge recording={recording} />
    </ThumbnailCard>
  );
}
