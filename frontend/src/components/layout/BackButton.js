import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';

export default function BackButton({ isClose, variant = 'onBrand', onPress, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? 'close' : 'arrow-left'}
      label={t(isClose ? 'close' : 'back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
      {...buttonProps}
    />
  );
}
