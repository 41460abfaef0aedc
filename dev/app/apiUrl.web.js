import Constants from 'expo-constants';

const defaultUrl = `http://${window.location.hostname}:${Constants.expoConfig.extra.apiPort}`;

/** The screenshot runner stores the address of its own server. */
export const DEV_API_URL = localStorage.getItem('cavalcade.apiUrl') ?? defaultUrl;
