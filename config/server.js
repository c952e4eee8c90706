/** Left empty, a browser talks to the server that served the app. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

export const REQUEST_TIMEOUT_MS = 10_000;
export const FILE_TIMEOUT_MS = 60_000;
