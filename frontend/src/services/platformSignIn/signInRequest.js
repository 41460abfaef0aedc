import { InputError } from '@cavalcade/core/errors';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider puts `nonceHash` in its token. Only this device can present the matching `nonce`. */
export async function createNonce() {
  const nonce = randomUUID();
  return { nonce, nonceHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

/** The OAuth client id that the build holds under `settingName`. */
export function requireClientId(settingName) {
  const clientId = Constants.expoConfig.extra[settingName];
  if (!clientId) {
    throw new InputError('providerUnavailable', `${settingName} is not set in this build`);
  }
  return clientId;
}
