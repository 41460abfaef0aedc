import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { BILLING_KEY, buyOffer, restorePurchases } from '../services/billing/purchaseDelivery';
import { selectAccountId } from '../store/session';

/** The user's store subscription, or null. */
export function useSubscription() {
  const { api } = useServices();
  return useQuery({
    queryKey: BILLING_KEY,
    queryFn: ({ signal }) => api.get('/billing', { signal }),
    select: (reply) => reply.subscription,
  });
}

/** The store's offers. There are none if the server could not validate a purchase from that store. */
export function useOffers() {
  const { api, billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    async queryFn({ signal }) {
      const { stores } = await api.get('/billing', { signal });
      return stores.includes(billing.store) ? billing.getOffers() : [];
    },
  });
}

/** Takes an offer id. `data` is the status that `buyOffer` resolves to. */
export function usePurchase() {
  const services = useServices();
  const accountId = useSelector(selectAccountId);
  return useMutation({ mutationFn: (offerId) => buyOffer(services, { offerId, accountId }) });
}

export function useRestorePurchases() {
  const services = useServices();
  return useMutation({ mutationFn: () => restorePurchases(services) });
}
