import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectFinishedTrip } from '../store/guidance';

/** Once `hasEnded`, replaces the screen with the trip's summary, or closes it if there is none. */
export function useSessionExit(hasEnded) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSummary = useSelector(selectFinishedTrip) !== null;

  useEffect(() => {
    if (!hasEnded || !isFocused) return;
    if (hasSummary) navigation.replace('Arrival');
    else navigation.goBack();
  }, [hasEnded, hasSummary, isFocused, navigation]);
}
