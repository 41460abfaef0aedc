import { profileSchema } from '@cavalcade/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DisplayNameField from '../components/account/DisplayNameField';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Button from '../components/ui/Button';
import ErrorNotice from '../components/ui/ErrorNotice';
import PersonAvatar from '../components/ui/PersonAvatar';
import Text from '../components/ui/Text';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useSignOut, useUpdateProfile } from '../queries/account';
import { useMe } from '../queries/me';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const { data: user } = useMe();
  const { control, handleSubmit, watch } = useSchemaForm(profileSchema, { displayName: '' });
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const submitName = handleSubmit((profile) => updateProfile.mutate(profile));

  return (
    <Screen
      header={
        <AppHeader title={t('account.name.title')} subtitle={user?.email} hasBackButton={false} />
      }
      footer={
        <Button
          label={t('account.continue')}
          isLoading={updateProfile.isPending}
          onPress={submitName}
        />
      }
    >
      <PersonAvatar
        name={watch('displayName').trim()}
        icon="steering"
        colorKey={user?.id}
        size={72}
        style={styles.avatar}
      />
      <Text variant="title" align="center">
        {t('account.name.question')}
      </Text>
      <DisplayNameField control={control} onSubmitEditing={submitName} />
      <ErrorNotice error={updateProfile.error} />
      <Button
        variant="plain"
        label={t('account.name.switchAccount')}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
});
