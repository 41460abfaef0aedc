import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useUpdateTimeZone } from '../../queries/account';
import { useMe } from '../../queries/me';
import { deliverUnfinishedPurchases } from '../../services/billing/purchaseDelivery';
import { selectIsOnline } from '../../store/connection';
import { selectIsSignedIn } from '../../store/session';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';

function usePurchaseSync(isEnabled) {
  const services = useServices();
  useEffect(() => {
    if (!isEnabled || !services.billing.store) return undefined;
    const deliverPurchases = () => deliverUnfinishedPurchases(services);
    deliverPurchases();
    const unsubscribe = services.billing.subscribe(deliverPurchases);
    const appStateListener = AppState.addEventListener('change', (state) => {
      if (state === 'active') deliverPurchases();
    });
    return () => {
      unsubscribe();
      appStateListener.remove();
    };
  }, [isEnabled, services]);
}

function useTimeZoneSync(isEnabled) {
  const accountTimeZone = useMe().data?.timeZone;
  const deviceTimeZone = getDeviceTimeZone();
  const { mutate: updateTimeZone } = useUpdateTimeZone();
  const isOutdated =
    Boolean(accountTimeZone && deviceTimeZone) && accountTimeZone !== deviceTimeZone;
  useEffect(() => {
    if (isEnabled && isOutdated) updateTimeZone(deviceTimeZone);
  }, [isEnabled, isOutdated, deviceTimeZone, updateTimeZone]);
}

/** Tells the server what only this device knows: undelivered purchases and a new time zone. */
export default function AccountSync() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  usePurchaseSync(isSignedIn && isOnline);
  useTimeZoneSync(isSignedIn && isOnline);
  return null;
}
