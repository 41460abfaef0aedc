import { createNonce, requireClientId } from './signInRequest';

const REQUEST_STORAGE_KEY = 'platformSignInRequest';

// OpenID Connect by redirect, so that the planner loads no script from either provider.
const PROVIDERS = {
  apple: {
    url: 'https://appleid.apple.com/auth/authorize',
    clientIdSetting: 'appleServicesId',
    // Apple answers in the fragment only if no scope is requested.
    parameters: { response_type: 'code id_token', response_mode: 'fragment' },
  },
  google: {
    url: 'https://accounts.google.com/o/oauth2/v2/auth',
    clientIdSetting: 'googleWebClientId',
    parameters: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
  },
};

/** Leaves the page. The credential arrives with the next page load. */
async function requestCredential(provider) {
  const { url, clientIdSetting, parameters } = PROVIDERS[provider];
  const clientId = requireClientId(clientIdSetting);
  const { nonce, nonceHash } = await createNonce();
  sessionStorage.setItem(REQUEST_STORAGE_KEY, JSON.stringify({ provider, nonce }));
  const query = new URLSearchParams({
    ...parameters,
    client_id: clientId,
    redirect_uri: `${location.origin}/app/`,
    nonce: nonceHash,
  });
  // Apple documents only percent-encoded spaces.
  location.assign(`${url}?${String(query).replaceAll('+', '%20')}`);
  return null;
}

/** A token that this tab did not request fails the server's nonce check. */
function readRedirectCredential() {
  const reply = new URLSearchParams(location.hash.slice(1));
  if (!reply.has('id_token')) return null;
  const request = JSON.parse(sessionStorage.getItem(REQUEST_STORAGE_KEY));
  sessionStorage.removeItem(REQUEST_STORAGE_KEY);
  history.replaceState(null, '', location.pathname);
  return (
    request && {
      ...request,
      identityToken: reply.get('id_token'),
      authorizationCode: reply.get('code'),
    }
  );
}

export function createPlatformSignIn() {
  let redirectCredential = readRedirectCredential();

  function takeRedirectCredential() {
    const credential = redirectCredential;
    redirectCredential = null;
    return credential;
  }

  return { providers: Object.keys(PROVIDERS), requestCredential, takeRedirectCredential };
}
