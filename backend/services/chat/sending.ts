import { randomUUID } from 'node:crypto';
import { deliveryRule } from '@buurtbaken/schemas/alerts';
import type { Message, NewMessage } from '@buurtbaken/schemas/chat';
import type { LiveMessage } from '@buurtbaken/schemas/chat-live';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, Refusal } from '../../core/errors.ts';
import { publish, room } from '../../core/realtime.ts';
import type { Resident } from '../accounts/viewer.ts';
import { readSettings } from '../alerts/settings.ts';
import { isBlockBetween } from '../blocks/blocks.ts';
import { presentMessage } from './messages.ts';
import type { MessageRow } from './messages.ts';
import { announceConversation, partnerOrRefuse } from './participants.ts';

/** One answer for a block in either direction and for an erased account, so that none shows. */
export function unreachable(): Refusal {
  return new Refusal('blocked', 'You cannot send messages to this person.');
}

/** Senders take turns on the conversation's row, so positions commit in order and leave no gap. */
async function lockConversation(tx: Context, id: string): Promise<number> {
  const { lastPosition } = await tx.db
    .selectFrom('conversations')
    .select('lastPosition')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return lastPosition;
}

async function append(
  tx: Context,
  message: Omit<MessageRow, 'visibility'>,
): Promise<MessageRow | undefined> {
  await tx.db
    .updateTable('conversations')
    .set({ lastPosition: message.position, lastMessageAt: message.createdAt })
    .where('id', '=', message.conversationId)
    .execute();
  return tx.db
    .insertInto('messages')
    .values(message)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

async function isInQuietHours(ctx: Context, userId: string): Promise<boolean> {
  const deliveryTo = deliveryRule({ type: 'message', category: null }, ctx.clock.now());
  return deliveryTo(await readSettings(ctx, userId)) === 'silent';
}

/** To each participant apart, so that neither learns of the other's quiet hours. */
function relay(tx: Context, userId: string, message: LiveMessage): void {
  publish(tx, { to: [room.user(userId)] }, 'message:new', message);
  announceConversation(tx, [userId], message.conversationId);
}

export function sendMessage(
  ctx: Context,
  sender: Resident,
  { id = randomUUID(), conversationId, text }: NewMessage,
): Promise<Message> {
  return transaction(ctx, async (tx) => {
    const partnerId = await partnerOrRefuse(tx, sender.id, conversationId);
    const position = (await lockConversation(tx, conversationId)) + 1;
    const isReachable = partnerId !== null && !(await isBlockBetween(tx, sender.id, partnerId));

    const identity = { id, conversationId, authorId: sender.id };
    const earlier = await tx.db
      .selectFrom('messages')
      .selectAll()
      .where((eb) => eb.and(identity))
      .executeTakeFirst();
    if (!earlier && !isReachable) throw unreachable();
    const row =
      earlier ?? (await append(tx, { ...identity, position, text, createdAt: tx.clock.now() }));
    if (!row) throw idInUse();

    // A resend is published too: the server that stored it may have died before it could.
    const message = presentMessage(row);
    const live = { ...message, senderName: sender.displayName };
    relay(tx, sender.id, { ...live, silent: true });
    if (isReachable && row.visibility === 'visible')
      relay(tx, partnerId, { ...live, silent: await isInQuietHours(tx, partnerId) });
    return message;
  });
}
