import { useSelector } from 'react-redux';
import { selectReportStatusText } from '../../services/live/statusText';
import Text from '../ui/Text';

export default function ReportStatus() {
  const statusText = useSelector(selectReportStatusText);
  if (!statusText) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {statusText}
    </Text>
  );
}
