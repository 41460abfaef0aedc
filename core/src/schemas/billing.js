import { z } from 'zod';

/** The subscription products, under the same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS = { yearly: 'cavalcade_plus_yearly', monthly: 'cavalcade_plus_monthly' };

/** The plan, `'yearly'` or `'monthly'`, that `productId` sells; undefined for any other product. */
export function findPlan(productId) {
  return Object.keys(PRODUCT_IDS).find((plan) => PRODUCT_IDS[plan] === productId);
}

/** `receipt` is Apple's signed transaction or Google's purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  receipt: z
    .string()
    .max(20_000)
    .regex(/^\w[!-~]*$/, 'must be a signed transaction or a purchase token'),
});
