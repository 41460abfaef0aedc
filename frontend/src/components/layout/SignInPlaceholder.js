import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Placeholder from '../ui/Placeholder';

export default function SignInPlaceholder({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
  return <Placeholder icon="account-key-outline" title={title} message={message} action={action} />;
}
