import Constants from 'expo-constants';

/** The PUBLIC_URL that the app was built with. */
export const API_URL = Constants.expoConfig.extra.apiUrl;
