import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.5;

/** Whether the phone's text is so large that decoration should make room for it. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM;
}
