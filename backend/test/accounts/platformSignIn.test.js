import { randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { computeSha256 } from '../../src/hashing.js';
import { createGoogleIdentity } from '../../src/integrations/identity/googleIdentity.js';
import { createEmailAddress } from '../support/signIn.js';
import { createClient, setUpTestServer } from '../support/testServer.js';
import { generateRsaKeys } from '../support/vendors/keys.js';
import { APPLE_SERVICES_ID, setUpVendorServer } from '../support/vendors/vendorServer.js';

const vendors = setUpVendorServer();
const server = setUpTestServer({ integrations: vendors.integrations });
const untrustedKeys = generateRsaKeys();

async function createCredential(provider, claims = {}, signingKeys = undefined) {
  const nonce = randomUUID();
  const allClaims = { sub: randomUUID(), nonce: computeSha256(nonce).toString('hex'), ...claims };
  const identityToken = await vendors.identity.signToken(provider, allClaims, signingKeys);
  return { provider, identityToken, nonce };
}

function submitCredential(credential) {
  return server.client.post('/auth/platform').send(credential);
}

const REFUSAL = { status: 401, body: { error: { code: 'invalidIdentityToken' } } };

describe.each(['apple', 'google'])('sign-in with %s', (provider) => {
  test('accepts a valid token', async () => {
    const response = await submitCredential(await createCredential(provider));

    const me = await createClient(server.url, response.body.token).get('/me');
    expect(me.body).toMatchObject({ authProvider: provider, displayName: '' });
  });

  test('finds the same account after its email has changed', async () => {
    const claims = { sub: randomUUID(), email_verified: true };
    const [first, second] = await Promise.all([
      createCredential(provider, { ...claims, email: createEmailAddress('gmail.com') }),
      createCredential(provider, { ...claims, email: createEmailAddress('gmail.com') }),
    ]);
    const firstResponse = await submitCredential(first);

    const secondResponse = await submitCredential(second);

    expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
  });

  test('refuses a forged token', async () => {
    const credential = await createCredential(provider, {}, untrustedKeys);

    expect(await submitCredential(credential)).toMatchObject(REFUSAL);
  });

  test.each([
    ['an expired token', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['a token for another app', { aud: 'app.other.mobile' }],
    ['a token of another issuer', { iss: 'https://issuer.example.test' }],
    ['a token for another nonce', { nonce: computeSha256('other').toString('hex') }],
    ['a token without a nonce', { nonce: undefined }],
  ])('refuses %s', async (_description, claims) => {
    const credential = await createCredential(provider, claims);

    expect(await submitCredential(credential)).toMatchObject(REFUSAL);
  });

  test.each([
    ['an unsigned token', new UnsecuredJWT({ sub: 'subject' }).encode()],
    ['text that is not a token', 'not.a.token'],
  ])('refuses %s', async (_description, identityToken) => {
    const credential = { provider, identityToken, nonce: randomUUID() };

    expect(await submitCredential(credential)).toMatchObject(REFUSAL);
  });

  test('refuses a reused nonce', async () => {
    const credential = await createCredential(provider);
    await submitCredential(credential).expect(200);

    expect(await submitCredential(credential)).toMatchObject(REFUSAL);
  });
});

test('accepts the Google issuer without a scheme', async () => {
  const credential = await createCredential('google', { iss: 'accounts.google.com' });

  expect((await submitCredential(credential)).status).toBe(200);
});

test('answers 503 when the keys of the provider are unavailable', async () => {
  const google = createGoogleIdentity(
    { googleWebClientId: 'client' },
    async () => new Response(null, { status: 503 }),
  );
  const { identityToken } = await createCredential('google');

  const verification = google.verifyIdentity(identityToken, new Date());

  await expect(verification).rejects.toMatchObject({ status: 503, code: 'providerUnavailable' });
});

test.each([
  ['apple', 'example.test', { email_verified: true }, true],
  ['apple', 'example.test', { email_verified: 'true' }, true],
  ['apple', 'example.test', { email_verified: 'false' }, false],
  ['apple', 'example.test', {}, false],
  ['google', 'gmail.com', { email_verified: true }, true],
  ['google', 'gmail.com', { email_verified: false }, false],
  ['google', 'example.test', { email_verified: true, hd: 'example.test' }, true],
  ['google', 'example.test', { email_verified: true }, false],
])(
  '%s address at %s with %j links to its email account: %s',
  async (provider, domain, claims, expected) => {
    const email = createEmailAddress(domain);
    const emailUser = await server.createUser({ email });

    const response = await submitCredential(await createCredential(provider, { ...claims, email }));

    expect(response.body.user.id === emailUser.id).toBe(expected);
  },
);

describe('deleting an account that used Apple', () => {
  async function signInWithApple(authorizationCode, claims) {
    const credential = { ...(await createCredential('apple', claims)), authorizationCode };
    const response = await submitCredential(credential).expect(200);
    return createClient(server.url, response.body.token);
  }

  test.each(['app.cavalcade.mobile', APPLE_SERVICES_ID])(
    'revokes the token of %s',
    async (clientId) => {
      const client = await signInWithApple('code-1', { aud: clientId });

      await client.delete('/me').expect(204);

      expect(vendors.identity.revokedTokens.at(-1)).toEqual({
        token: 'refresh-for-code-1',
        clientId,
      });
    },
  );

  test('succeeds while Apple is unavailable', async () => {
    const client = await signInWithApple('code-2');
    vendors.isDown = true;

    const response = await client.delete('/me');

    expect(response.status).toBe(204);
  });
});
