import type { Context } from '../core/context.ts';
import { OperatorError } from '../core/errors.ts';

/**
 * Local mode adds a demo moderator and prints sign-in codes, so a forgotten NODE_ENV must not let
 * it loose on real residents. Production marks its database, and local mode refuses a marked one.
 */
export async function guardProductionData({ db, settings }: Context): Promise<void> {
  const mark = { key: 'mode', value: 'production' };
  if (settings.mode === 'production') {
    await db
      .insertInto('serverState')
      .values(mark)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else if (
    await db.selectFrom('serverState').select('key').where('key', '=', mark.key).executeTakeFirst()
  ) {
    throw new OperatorError('This database has been used in production. Set NODE_ENV=production.');
  }
}
