import { createContext } from 'react';
import type { AppNavigation } from '@/lib/routes';

export type StackHandle = Pick<AppNavigation, 'goBack' | 'isFocused' | 'setOptions'>;

/**
 * The stack that a screen is on, if any. Sign-in has none, and with React Navigation's own context
 * it would wait for that whole library.
 */
export const StackContext = createContext<StackHandle | undefined>(undefined);
