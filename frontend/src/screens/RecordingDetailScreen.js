import { useTranslation } from 'react-i18next';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import RecordingView from '../components/recording/RecordingView';
import QueryState from '../components/ui/QueryState';
import { useRecording } from '../queries/recordings';

export default function RecordingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useRecording(route.params.recordingId);
  if (query.data) return <RecordingView recording={query.data} />;
  return (
    <Screen header={<AppHeader title={t('recording.detailTitle')} />}>
      <QueryState query={query} />
    </Screen>
  );
}
