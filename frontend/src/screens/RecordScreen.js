import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DrivingMode from '../components/guidance/DrivingMode';
import AccountGate from '../components/layout/AccountGate';
import RecorderIntro from '../components/recording/RecorderIntro';
import RecorderView from '../components/recording/RecorderView';
import { useSessionExit } from '../hooks/useSessionExit';
import { selectGuidanceSession } from '../store/guidance';

export default function RecordScreen() {
  const { t } = useTranslation();
  const session = useSelector(selectGuidanceSession);
  const isRecording = session?.kind === 'recording';
  const [hasStarted, setHasStarted] = useState(false);
  if (isRecording && !hasStarted) setHasStarted(true);
  useSessionExit(hasStarted && !isRecording);

  if (hasStarted) {
    return <DrivingMode>{isRecording && <RecorderView session={session} />}</DrivingMode>;
  }
  return (
    <AccountGate title={t('recording.title')} message={t('recording.signIn')}>
      <RecorderIntro />
    </AccountGate>
  );
}
