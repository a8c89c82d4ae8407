import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create(() => ({ isReduced: false }));
const setReduced = (isReduced: boolean): void => useMotion.setState({ isReduced });

void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

/** Reanimated has this hook too, but is too heavy for the first screen. */
export function useReducedMotion(): boolean {
  return useMotion(({ isReduced }) => isReduced);
}
