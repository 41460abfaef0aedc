import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectGuidanceSession } from '../../store/guidance';
import DownloadButton from '../offline/DownloadButton';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';

export default function StartBar({ drive, route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNavigating = useSelector((state) => selectGuidanceSession(state)?.driveId === drive.id);

  function openGuidance() {
    if (isNavigating) navigation.navigate('Navigation', undefined, { pop: true });
    else navigation.navigate('StartDrive', { driveId: drive.id });
  }

  return (
    <ButtonRow trailing={route && <DownloadButton route={route} />}>
      <Button
        icon="navigation"
        label={t(isNavigating ? 'drives.detail.returnToGuidance' : 'drives.detail.start')}
        onPress={openGuidance}
      />
    </ButtonRow>
  );
}
