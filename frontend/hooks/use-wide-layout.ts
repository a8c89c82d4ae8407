import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 960;

/** Whether there is room for a list and a map side by side. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
