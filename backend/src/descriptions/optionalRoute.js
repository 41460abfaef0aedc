import { InputError } from '@cavalcade/core/errors';
import { planRoute } from '../services/directions.js';

/** Like `planRoute`, for stops that the user did not choose: null if one of them is unroutable. */
export async function planOptionalRoute(context, request, options) {
  try {
    return await planRoute(context, request, options);
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}
