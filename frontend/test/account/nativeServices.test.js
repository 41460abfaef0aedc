import { createHash } from 'node:crypto';
import { PRODUCT_IDS } from '@cavalcade/core/schemas/billing';
import { signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import StoreBilling from '../../modules/store-billing';
import { createBilling } from '../../src/services/billing/billing';
import { createPlatformSignIn } from '../../src/services/platformSignIn/platformSignIn';
import { createPlatformSignIn as createWebSignIn } from '../../src/services/platformSignIn/platformSignIn.web';

jest.mock('../../modules/store-billing', () => ({ getProducts: jest.fn(), purchase: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
  isCancelledResponse: ({ type }) => type === 'cancelled',
}));

describe('Billing', () => {
  test('lists the yearly offer first', async () => {
    StoreBilling.getProducts.mockResolvedValue([
      { id: PRODUCT_IDS.monthly },
      { id: PRODUCT_IDS.yearly },
    ]);

    expect(await createBilling().getOffers()).toMatchObject([
      { plan: 'yearly' },
      { plan: 'monthly' },
    ]);
  });

  test.each([
    ['P3D', { count: 3, unit: 'day' }],
    ['P1W', { count: 7, unit: 'day' }],
    ['P4W2D', { count: 30, unit: 'day' }],
    ['P1M', { count: 1, unit: 'month' }],
    [null, null],
  ])('reads the trial period %s as %j', async (trialPeriod, trial) => {
    StoreBilling.getProducts.mockResolvedValue([{ id: PRODUCT_IDS.yearly, trialPeriod }]);

    expect(await createBilling().getOffers()).toMatchObject([{ trial }]);
  });

  test('gives a store failure a code that the paywall can word', async () => {
    StoreBilling.purchase.mockRejectedValue(new Error('Play Billing returned code 6'));

    const purchase = createBilling().purchase(PRODUCT_IDS.yearly, { accountId: 'account' });

    await expect(purchase).rejects.toMatchObject({ code: 'purchaseFailed' });
  });
});

describe('platform sign-in', () => {
  beforeEach(() => {
    Constants.expoConfig.extra = { googleWebClientId: 'web', googleIosClientId: 'ios' };
    signInAsync.mockResolvedValue({ identityToken: 'token' });
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token' },
    });
  });

  test.each([
    ['apple', signInAsync],
    ['google', GoogleOneTapSignIn.configure],
  ])(
    'gives %s the digest of the nonce that the server receives',
    async (provider, providerCall) => {
      const { nonce } = await createPlatformSignIn().requestCredential(provider);

      const expectedDigest = createHash('sha256').update(nonce).digest('hex');
      expect(providerCall).toHaveBeenLastCalledWith(
        expect.objectContaining({ nonce: expectedDigest }),
      );
    },
  );

  test.each(['apple', 'google'])(
    'does not treat a cancelled %s sheet as a failure',
    async (provider) => {
      signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
      GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

      expect(await createPlatformSignIn().requestCredential(provider)).toBeNull();
    },
  );

  test('says that Google is unavailable in a build without client ids', async () => {
    Constants.expoConfig.extra = {};

    const request = createPlatformSignIn().requestCredential('google');

    await expect(request).rejects.toMatchObject({ code: 'providerUnavailable' });
  });
});

describe('platform sign-in in a browser', () => {
  let location;

  beforeEach(() => {
    Constants.expoConfig.extra = { googleWebClientId: 'web' };
    location = { origin: 'https://cavalcade.test', pathname: '/app/', hash: '', assign: jest.fn() };
    const items = new Map();
    const sessionStorage = {
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => items.set(key, value),
      removeItem: (key) => items.delete(key),
    };
    Object.assign(globalThis, { location, sessionStorage, history: { replaceState: jest.fn() } });
  });

  test('pairs the returned token with the nonce of its request', async () => {
    await createWebSignIn().requestCredential('google');
    const [[authorizationUrl]] = location.assign.mock.calls;
    location.hash = '#id_token=token';

    const { nonce } = createWebSignIn().takeRedirectCredential();

    expect(authorizationUrl).toContain(`nonce=${createHash('sha256').update(nonce).digest('hex')}`);
  });

  test('ignores a token that this tab did not request', () => {
    location.hash = '#id_token=token';

    expect(createWebSignIn().takeRedirectCredential()).toBeNull();
  });
});
