/** A build setting. The web app that the server serves needs none: it talks to its own origin. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_SERVER_URL ||
  (process.env.EXPO_OS === 'web' ? window.location.origin : 'http://localhost:3000')
).replace(/\/$/, '');

/** The full address of a path on our server, such as a photo's. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? SERVER_URL + path : path;
}

export const APP_PATH = 'app';

/** The link to a screen. It opens the phone app where that is installed, and else the web app. */
export function appLink(path = ''): string {
  if (/^https?:/.test(path)) return path;
  return serverUrl(`/${APP_PATH}/${path}`);
}
