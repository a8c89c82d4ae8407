import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '@/lib/routes';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
