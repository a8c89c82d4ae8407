import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { StackContext, type StackHandle } from '@/components/frame/stack-context';
import { useLiveSession } from '@/hooks/use-live-session';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import type { StackParams, TabParams } from '@/lib/routes';
import { navigationRef } from '@/services/navigation';
import { LISTENERS, SCREENS, TABS } from './features';
import { linking } from './linking';
import { TabBar } from './tab-bar';
import { usePreload } from './use-preload';

const ALL_SCREENS = [...TABS, ...SCREENS].map(({ screen }) => screen);

// Off by default on the web, where hidden tabs would then still take the keyboard's focus.
if (process.env.EXPO_OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactNode {
  const t = useT();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{ title: t(`tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}

function screenLayout({
  route,
  navigation,
  children,
}: {
  route: { params?: object };
  navigation: StackHandle;
  children: ReactElement;
}): ReactElement {
  // A notification can point the open screen at another post, which must not inherit its state.
  const id = route.params && 'id' in route.params ? String(route.params.id) : undefined;
  return (
    <StackContext key={id} value={navigation}>
      {children}
    </StackContext>
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  const { primary, background, card, border, foreground, danger } = colors;
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card, border, text: foreground, notification: danger },
  };
}

/** The app for a signed-in resident. It mounts after sign-in, and only then reads the link. */
export function Navigator(): ReactNode {
  const t = useT();
  useLiveSession();
  usePreload(ALL_SCREENS);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {SCREENS.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      {LISTENERS.map((Listener, index) => (
        <Listener key={index} />
      ))}
    </NavigationContainer>
  );
}
