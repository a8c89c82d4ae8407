import { enableCompileCache } from 'node:module';
import { Command } from 'commander';
import { OperatorError, Refusal } from '../core/errors.ts';
import { COMPILE_CACHE_DIR, VERSION } from '../core/installation.ts';
import { calendarCommand } from './calendar.ts';
import { feedbackCommand } from './feedback.ts';
import { moderatorCommand } from './moderator.ts';
import { regionCommand } from './region.ts';
import { signOutCommand } from './sign-out.ts';
import { startCommand } from './start.ts';

// Each command loads its code when it runs. From the second time on, this saves a third of that.
enableCompileCache(COMPILE_CACHE_DIR);

const program = new Command('buurtbaken')
  .description('The Buurtbaken server. Its settings come from environment variables.')
  .version(VERSION)
  .addCommand(startCommand)
  .addCommand(regionCommand)
  .addCommand(calendarCommand)
  .addCommand(moderatorCommand)
  .addCommand(signOutCommand)
  .addCommand(feedbackCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a folder that cannot be written, already names its cause.
  const isExplained =
    error instanceof OperatorError ||
    error instanceof Refusal ||
    (error instanceof Error && 'syscall' in error);
  console.error(isExplained ? error.message : error);
  process.exit(1);
}
