/** The server that serves the web planner is also its API. */
export const API_URL = window.location.origin;
