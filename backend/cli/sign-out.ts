import { Command } from 'commander';
import { OperatorError } from '../core/errors.ts';
import { readEmail } from './arguments.ts';
import { withContext } from './with-context.ts';

async function signOut(email: string | undefined, { all = false }): Promise<void> {
  if (all === (email !== undefined)) throw new OperatorError('Give either an address or --all.');
  const { revokeSessions } = await import('../services/accounts/sessions.ts');
  await withContext(async (ctx) =>
    console.log(`Sessions ended: ${await revokeSessions(ctx, email)}`),
  );
}

export const signOutCommand: Command = new Command('sign-out')
  .description('End the sessions of one account, or of all')
  .argument('[email]', 'the address that they sign in with', readEmail)
  .option('--all', 'sign everyone out')
  .action(signOut);
