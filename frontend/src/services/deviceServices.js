import { io } from 'socket.io-client';
import { API_URL } from './apiUrl';
import { createAudioService } from './audio/audioService';
import { createBilling } from './billing/billing';
import { createLocationService } from './location/locationService';
import { createNotifier } from './notifier/notifier';
import { createPlatformSignIn } from './platformSignIn/platformSignIn';

/** The real implementation of everything that the app reaches outside itself. */
export function createDeviceServices() {
  return {
    apiUrl: API_URL,
    fetch: (url, request) => fetch(url, request),
    connectSocket: io,
    audio: createAudioService(),
    billing: createBilling(),
    location: createLocationService(),
    notifier: createNotifier(),
    platformSignIn: createPlatformSignIn(),
  };
}
