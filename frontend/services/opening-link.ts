import { clearInitialURL } from 'expo-linking';
import { appLink } from './server-address';

/** After this, the next sign-in leads to the map and not to the screen that was open. */
export function forgetOpeningLink(): void {
  if (process.env.EXPO_OS === 'web')
    window.history.replaceState(null, '', new URL(appLink()).pathname);
  else clearInitialURL();
}
