import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSharing } from '../../hooks/useSharing';
import { selectIsInGroup } from '../../store/live';
import IconButton from '../ui/IconButton';

const BUTTON_SIZE = 52;

export default function SharingButton() {
  const { t } = useTranslation();
  const { isSharing, toggleSharing } = useSharing();
  const isInGroup = useSelector(selectIsInGroup);
  if (!isInGroup) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={isSharing}
      label={t('group.sharing.label')}
      icon={isSharing ? 'access-point' : 'access-point-off'}
      variant={isSharing ? 'positive' : 'raised'}
      size={BUTTON_SIZE}
      onPress={toggleSharing}
    />
  );
}
