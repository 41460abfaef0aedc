import { MAX_GUEST_NAME_LENGTH } from '@cavalcade/core/schemas/drive';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/session';
import NameVisibilityRow from '../drive/NameVisibilityRow';
import RsvpPicker from '../drive/RsvpPicker';
import VehiclePicker from '../garage/VehiclePicker';
import Button from '../ui/Button';
import RowGroup from '../ui/RowGroup';
import TextField from '../ui/TextField';

/** The fields of a join request. `onChange` receives the changed ones. */
export default function JoinFields({ values, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <>
      <RsvpPicker value={values.rsvp} onChange={(rsvp) => onChange({ rsvp })} />
      {isSignedIn ? (
        <VehiclePicker
          vehicleId={values.vehicleId}
          onChange={(vehicleId) => onChange({ vehicleId })}
        />
      ) : (
        <TextField
          label={t('drives.join.guestName')}
          value={values.guestName}
          maxLength={MAX_GUEST_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onChangeText={(guestName) => onChange({ guestName })}
        />
      )}
      <RowGroup>
        <NameVisibilityRow
          value={values.isNameVisible}
          onChange={(isNameVisible) => onChange({ isNameVisible })}
        />
      </RowGroup>
      {!isSignedIn && (
        <Button
          isCompact
          variant="plain"
          label={t('drives.join.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </>
  );
}
