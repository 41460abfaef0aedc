import { InputError } from '@cavalcade/core/errors';
import { findPlan, PRODUCT_IDS } from '@cavalcade/core/schemas/billing';
import { Platform } from 'react-native';
import StoreBilling from '../../../modules/store-billing';

const ORDERED_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const TRIAL_UNITS = { D: 'day', M: 'month', Y: 'year' };
const DAYS_PER_WEEK = 7;

/** `period` is an ISO 8601 duration. Google Play can combine weeks and days, as in `P1W3D`. */
function parseTrial(period) {
  if (!period) return null;
  const [, weekCount = 0, count = 0, unit = 'D'] = /^P(?:(\d+)W)?(?:(\d+)([DMY]))?/.exec(period);
  return { count: Number(weekCount) * DAYS_PER_WEEK + Number(count), unit: TRIAL_UNITS[unit] };
}

/** `[{ id, plan, price, trial }]`, yearly first. `price` is the store's own localized text. */
async function getOffers() {
  const products = await StoreBilling.getProducts(ORDERED_PRODUCT_IDS);
  return products
    .map(({ id, price, trialPeriod }) => ({
      id,
      plan: findPlan(id),
      price,
      trial: parseTrial(trialPeriod),
    }))
    .sort(
      (first, second) =>
        ORDERED_PRODUCT_IDS.indexOf(first.id) - ORDERED_PRODUCT_IDS.indexOf(second.id),
    );
}

/** `{ status: 'purchased', id, receipt }`, or a `status` of `'pending'` or `'cancelled'`. */
async function purchase(offerId, { accountId }) {
  try {
    return await StoreBilling.purchase(offerId, accountId);
  } catch (error) {
    throw new InputError('purchaseFailed', error.message);
  }
}

/** The current purchases. On iOS it asks the user to authenticate, so call it only on a tap. */
async function restore() {
  try {
    return await StoreBilling.restore();
  } catch (error) {
    throw new InputError('restoreFailed', error.message);
  }
}

/** On Android the server finishes a purchase, by acknowledging it to Google. */
async function finishPurchase({ id }) {
  if (Platform.OS === 'ios') await StoreBilling.finishPurchase(id);
}

function subscribeToPurchases(onPurchasesChanged) {
  const subscription = StoreBilling.addListener('onPurchasesChanged', onPurchasesChanged);
  return () => subscription.remove();
}

/** The `Billing` interface over the store of this phone. */
export function createBilling() {
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    getOffers,
    purchase,
    restore,
    getUnfinishedPurchases: () => StoreBilling.getUnfinishedPurchases(),
    finishPurchase,
    subscribe: subscribeToPurchases,
  };
}
