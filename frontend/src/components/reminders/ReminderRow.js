import { formatDateTime } from '@cavalcade/core/text/dateTime';
import { useNavigation } from '@react-navigation/native';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useTheme } from '../../context/ThemeContext';
import { useReminder } from '../../hooks/useReminder';
import { selectIsSignedIn } from '../../store/session';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

function formatLead(leadS, t) {
  if (leadS < secondsInDay) return t('hoursBefore', { count: leadS / secondsInHour });
  return t('daysBefore', { count: leadS / secondsInDay });
}

/** Sets, changes or removes the reminder of `target`. It is absent once the start is too close. */
export default function ReminderRow({ target }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'events.reminder' });
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { showMenu } = useOverlays();
  const isSignedIn = useSelector(selectIsSignedIn);
  const reminder = useReminder(target);
  const { permission, remindAt, defaultTime } = reminder;
  const isPhoneOnly = permission === 'unsupported';
  // A guest in a browser has no account through which a phone could receive the reminder.
  if (!defaultTime || !permission || (isPhoneOnly && !isSignedIn)) return null;

  function showTimeMenu() {
    const timeItems = reminder.times.map((time) => ({
      label: formatLead(time.leadS, t),
      subtitle: formatDateTime(time.remindAt, target.timeZone),
      isSelected: time.remindAt === remindAt,
      onPress: () => reminder.setReminder(time.leadS),
    }));
    const removeItem = {
      label: t('remove'),
      isDestructive: true,
      onPress: reminder.removeReminder,
    };
    showMenu({ title: t('menuTitle'), items: [...timeItems, removeItem] });
  }

  function getUnsetContent() {
    return {
      icon: 'bell-outline',
      title: t(reminder.hasPassed ? 'passed' : 'add'),
      subtitle: isPhoneOnly ? t('phoneOnly') : formatLead(defaultTime.leadS, t),
      trailing: <Icon name="plus-circle-outline" color="accent" />,
      onPress: () => reminder.setReminder(),
    };
  }

  function getContent() {
    if (target.eventId && !isSignedIn) {
      const onPress = () => navigation.navigate('SignIn');
      return { icon: 'bell-outline', title: t('add'), subtitle: t('signIn'), onPress };
    }
    if (permission === 'denied') {
      const onPress = () => Linking.openSettings();
      return { icon: 'bell-off-outline', title: t('denied'), subtitle: t('deniedHint'), onPress };
    }
    if (!remindAt) return getUnsetContent();
    if (permission === 'undetermined') {
      const onPress = reminder.enableNotifications;
      return { icon: 'bell-alert-outline', title: t('enable'), subtitle: t('enableHint'), onPress };
    }
    const time = formatDateTime(remindAt, target.timeZone);
    return {
      icon: 'bell-ring',
      title: t(isPhoneOnly ? 'saved' : 'set'),
      subtitle: isPhoneOnly ? t('ringsOnPhone', { time }) : time,
      onPress: showTimeMenu,
    };
  }

  const { icon, trailing, ...rowProps } = getContent();
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={icon} />}
        trailing={reminder.isSaving ? <ActivityIndicator color={colors.textSecondary} /> : trailing}
        isDisabled={reminder.isSaving}
        {...rowProps}
      />
    </RowGroup>
  );
}
