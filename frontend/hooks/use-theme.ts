import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '@/lib/theme';

/** Raw colours, for what takes no class: icons, the map, the calendar. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
