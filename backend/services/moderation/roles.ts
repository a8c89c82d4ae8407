import type { User } from '@buurtbaken/schemas/users';
import type { Context } from '../../core/context.ts';
import { OperatorError } from '../../core/errors.ts';
import { announceAccountChange } from '../accounts/profile.ts';

export async function setRole(ctx: Context, email: string, role: User['role']): Promise<void> {
  const user = await ctx.db
    .updateTable('users')
    .set({ role })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!user) throw new OperatorError(`${email} has no account. Ask them to sign in once first.`);
  announceAccountChange(ctx, user.id);
}

export async function moderatorEmails(ctx: Context): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('users')
    .select('email')
    .where('role', '=', 'moderator')
    .orderBy('email')
    .execute();
  return rows.map(({ email }) => email);
}
