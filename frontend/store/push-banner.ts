import { create } from 'zustand';
import type { PushMessage } from '@/services/push-service';

/** The notification that the web app shows at the top of its page. */
export const usePushBanner = create<{ message: PushMessage | null }>(() => ({ message: null }));
