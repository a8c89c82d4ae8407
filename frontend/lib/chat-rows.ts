import type { Message } from '@buurtbaken/schemas/chat';
import type { ErrorBody } from '@buurtbaken/schemas/errors';
import { dayOf } from '@buurtbaken/schemas/time';
import type { Outgoing } from '@/services/chat/outbox';

export type Delivery = 'sending' | 'sent' | 'delivered' | 'failed';

export interface ChatRow {
  id: string;
  text: string;
  /** Null until the server has stored it. */
  createdAt: string | null;
  /** Null for the partner's messages. */
  delivery: Delivery | null;
  refusal?: ErrorBody;
  isHidden: boolean;
  startsDay: boolean;
}

interface Thread {
  myId: string;
  /** Newest first. */
  history: readonly Message[];
  outgoing: readonly Outgoing[];
  deliveredPosition: number;
}

/** The conversation as it is shown: oldest first, then what has yet to be stored. */
export function chatRows({ myId, history, outgoing, deliveredPosition }: Thread): ChatRow[] {
  const stored = history.map((message, index): ChatRow => {
    const before = history[index + 1];
    const delivery = message.position <= deliveredPosition ? 'delivered' : 'sent';
    return {
      id: message.id,
      text: message.text,
      createdAt: message.createdAt,
      delivery: message.senderId === myId ? delivery : null,
      isHidden: message.moderation !== 'visible',
      startsDay: !before || dayOf(before.createdAt) !== dayOf(message.createdAt),
    };
  });
  const storedIds = new Set(history.map(({ id }) => id));
  const unsent = outgoing
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id, text, state, refusal }): ChatRow => ({
      id,
      text,
      createdAt: null,
      delivery: state,
      refusal,
      isHidden: false,
      startsDay: false,
    }));
  return [...stored.reverse(), ...unsent];
}
