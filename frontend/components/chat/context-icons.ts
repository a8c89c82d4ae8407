import type { ContextType } from '@buurtbaken/schemas/chat';
import type { IconSource } from '@/components/ui/icon';

export const CONTEXT_ICONS: Record<ContextType, IconSource> = { report: 'map-pin', help: 'heart' };
