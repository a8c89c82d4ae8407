import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from '@/lib/routes';

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
