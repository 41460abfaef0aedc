import { profileSchema } from '@cavalcade/core/schemas/account';
import { formatDateWithYear } from '@cavalcade/core/text/dateTime';
import { useTranslation } from 'react-i18next';
import DisplayNameField from '../components/account/DisplayNameField';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Button from '../components/ui/Button';
import ErrorNotice from '../components/ui/ErrorNotice';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';
import { useOverlays } from '../context/OverlayContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useUpdateProfile } from '../queries/account';
import { useMe } from '../queries/me';

function AccountDetails({ user }) {
  const { t } = useTranslation();
  const date = formatDateWithYear(user.createdAt, user.timeZone);
  return (
    <Section
      title={t('account.me.account')}
      footnote={user.email && t('account.profile.emailNote')}
    >
      <RowGroup>
        {user.email && (
          <Row icon="email-outline" title={t('account.email.label')} subtitle={user.email} />
        )}
        <Row
          icon="calendar-blank-outline"
          title={t('account.profile.joined')}
          subtitle={t(`account.profile.joinedWith.${user.authProvider}`, { date })}
        />
      </RowGroup>
    </Section>
  );
}

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { data: user } = useMe();
  const { control, handleSubmit, formState } = useSchemaForm(profileSchema, {
    displayName: user?.displayName,
  });
  const updateProfile = useUpdateProfile();
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeForm({ isQueued }) {
    if (isQueued) showToast(t('sync.queued'));
    allowLeaving();
    navigation.goBack();
  }

  const saveProfile = handleSubmit((profile) =>
    updateProfile.mutate(profile, { onSuccess: closeForm }),
  );

  return (
    <Screen
      header={<AppHeader title={t('account.profile.title')} />}
      footer={
        <Button
          label={t('save')}
          isDisabled={!formState.isDirty}
          isLoading={updateProfile.isPending}
          onPress={saveProfile}
        />
      }
    >
      <DisplayNameField control={control} onSubmitEditing={saveProfile} />
      <ErrorNotice error={updateProfile.error} />
      {user && <AccountDetails user={user} />}
    </Screen>
  );
}
