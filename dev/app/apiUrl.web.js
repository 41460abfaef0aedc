const defaultUrl = `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

/** The screenshot runner stores the address of its own server. */
export const DEV_API_URL = localStorage.getItem('cavalcade.apiUrl') ?? defaultUrl;
