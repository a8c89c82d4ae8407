import type { User } from '@buurtbaken/schemas/users';
import { Command } from 'commander';
import { readEmail } from './arguments.ts';
import { withContext } from './with-context.ts';

function roleCommand(name: string, description: string, role: User['role']): Command {
  return new Command(name)
    .description(description)
    .argument('<email>', 'the address that they sign in with', readEmail)
    .action((address: string) =>
      withContext(async (ctx) => {
        const { setRole } = await import('../services/moderation/roles.ts');
        await setRole(ctx, address, role);
        console.log(`${address} is now a ${role}.`);
      }),
    );
}

const listCommand = new Command('list').description('List the moderators').action(() =>
  withContext(async (ctx) => {
    const { moderatorEmails } = await import('../services/moderation/roles.ts');
    console.log((await moderatorEmails(ctx)).join('\n') || 'There are no moderators.');
  }),
);

export const moderatorCommand: Command = new Command('moderator')
  .description('Grant or remove the moderator role')
  .addCommand(roleCommand('grant', 'Make a resident a moderator', 'moderator'))
  .addCommand(roleCommand('remove', 'Make a moderator a resident again', 'resident'))
  .addCommand(listCommand);
