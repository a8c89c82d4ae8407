import { Appearance } from 'react-native';
import { create } from 'zustand';
import { THEMES, type Theme } from '@/lib/theme';

const deviceTheme = (): Theme => THEMES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// On the web, `useColorScheme` listens anew at each render, and can miss a change in between.
const useDeviceTheme = create(() => ({ theme: deviceTheme() }));
Appearance.addChangeListener(() => useDeviceTheme.setState({ theme: deviceTheme() }));

/** Raw colours, for what takes no class: icons, the map, the calendar. */
export function useTheme(): Theme {
  return useDeviceTheme(({ theme }) => theme);
}
