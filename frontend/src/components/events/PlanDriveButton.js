import { MAX_STOP_NAME_LENGTH, MAX_TITLE_LENGTH } from '@cavalcade/core/schemas/route';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { selectIsSignedIn } from '../../store/session';
import PlaceSheet from '../planner/PlaceSheet';
import Button from '../ui/Button';

/** Opens the planner with a route from the user's location to `event`. */
export default function PlanDriveButton({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const openPlanner = useOpenPlanner();
  const { requestLocation } = useCurrentLocation();
  const [step, setStep] = useState('idle');
  const venue = { lat: event.lat, lon: event.lon };

  function planDrive({ name, lat, lon }) {
    setStep('idle');
    openPlanner({
      title: t('events.detail.planTitle', { title: event.title }).slice(0, MAX_TITLE_LENGTH),
      stops: [
        { name, lat, lon },
        { name: event.title.slice(0, MAX_STOP_NAME_LENGTH), ...venue },
      ],
    });
  }

  async function planFromLocation() {
    setStep('locating');
    const location = await requestLocation();
    if (location) planDrive(location);
    else setStep('choosingStart');
  }

  return (
    <>
      <Button
        icon="map-marker-path"
        label={t('events.detail.plan')}
        isLoading={step === 'locating'}
        onPress={isSignedIn ? planFromLocation : () => navigation.navigate('SignIn')}
      />
      {step === 'choosingStart' && (
        <PlaceSheet
          title={t('events.detail.startTitle')}
          near={venue}
          onChoose={planDrive}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
