import Constants from 'expo-constants';

const { hostUri, extra } = Constants.expoConfig;

/** The API runs on the computer that serves the JavaScript, so a phone on its network finds it. */
export const DEV_API_URL = `http://${hostUri.split(':')[0]}:${extra.apiPort}`;
