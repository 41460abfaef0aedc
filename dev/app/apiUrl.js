import Constants from 'expo-constants';

const [host] = Constants.expoConfig.hostUri.split(':');

/** The API runs on the computer that serves the JavaScript, so a phone on its network finds it. */
export const DEV_API_URL = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
