import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';
import { createNonce, requireClientId } from './signInRequest';

async function signInWithApple(nonceHash) {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: nonceHash,
    });
    return { identityToken, authorizationCode, displayName: fullName?.givenName };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function signInWithGoogle(nonceHash) {
  GoogleOneTapSignIn.configure({
    webClientId: requireClientId('googleWebClientId'),
    iosClientId: Platform.OS === 'ios' ? requireClientId('googleIosClientId') : undefined,
    nonce: nonceHash,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  // The library's `signIn` can restore an earlier session, whose token lacks this nonce.
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  return isCancelledResponse(response) ? null : { identityToken: response.data.idToken };
}

/** Resolves to the body of `POST /auth/platform`, or to null if the user cancels. */
async function requestCredential(provider) {
  const { nonce, nonceHash } = await createNonce();
  const tokens = await (provider === 'apple'
    ? signInWithApple(nonceHash)
    : signInWithGoogle(nonceHash));
  return tokens && { provider, nonce, ...tokens };
}

export function createPlatformSignIn() {
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential,
    // Only a browser leaves the app to sign in.
    takeRedirectCredential: () => null,
  };
}
