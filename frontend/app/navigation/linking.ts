import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import type { StackParams } from '@/lib/routes';
import { APP_PATH, SERVER_URL } from '@/services/server-address';
import { SCREENS, TABS } from './features';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['buurtbaken://', SERVER_URL],
  // The latest link, so that one opened during sign-in is followed afterwards.
  getInitialURL: getLinkingURL,
  config: {
    path: APP_PATH,
    // A link opens on top of the tabs, so that Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(SCREENS.map(({ name, path, parse }) => [name, { path, parse }])),
    },
  },
};
