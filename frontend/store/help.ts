import type { HelpType } from '@buurtbaken/schemas/help';
import { createUserStore } from './create-user-store';

/** The segment that the Help tab shows, and so the type that a new post starts with. */
export const useHelpSegment = createUserStore<{ type: HelpType }>('help', { type: 'request' });
