import { SUSPENSION_DAYS } from '@buurtbaken/schemas/limits';
import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { announceAccountChange } from '../accounts/profile.ts';
import { lockUser } from '../accounts/viewer.ts';

export function suspensionEnd(decidedAt: Date): Date {
  return addMs(decidedAt, SUSPENSION_DAYS * DAY_MS);
}

/** Gives the account the end date of its latest suspension that has not been lifted. */
export async function applySuspensions(tx: Context, userId: string): Promise<void> {
  await lockUser(tx, userId);
  const latest = await tx.db
    .selectFrom('decisions')
    .select('createdAt')
    .where((eb) => eb.and({ authorId: userId, action: 'suspend' }))
    .where(
      sql<boolean>`not exists (
        select from decisions later where later.undoes = decisions.id and later.action = 'lift')`,
    )
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  await tx.db
    .updateTable('users')
    .set({ suspendedUntil: latest ? suspensionEnd(latest.createdAt) : null })
    .where('id', '=', userId)
    .execute();
  announceAccountChange(tx, userId);
}
