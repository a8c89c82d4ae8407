import type { EventScope } from '@buurtbaken/schemas/events';
import type { EventFormValues } from '@/lib/events/form';
import { createUserStore } from './create-user-store';

/** The only filter that outlasts a restart: the others would hide events unnoticed. */
export const useEventScope = createUserStore<{ scope: EventScope }>('event-scope', {
  scope: 'local',
});

export interface EventDraft {
  id: string;
  values: EventFormValues;
  /** The server may already hold this event, if its reply was lost. */
  wasSent: boolean;
}

/** The event being written. It survives a restart, and is never sent by itself. */
export const useEventDraft = createUserStore<{ draft: EventDraft | null }>('event-draft', {
  draft: null,
});
