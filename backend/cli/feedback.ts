import { Command, InvalidArgumentError } from 'commander';
import type { DigestOptions } from '../services/feedback/digest.ts';
import { locate } from './arguments.ts';
import { withContext } from './with-context.ts';

function parseLimit(value: string): number {
  if (!/^[1-9]\d{0,4}$/.test(value)) throw new InvalidArgumentError('Give 1 to 99999.');
  return Number(value);
}

export const feedbackCommand: Command = new Command('feedback')
  .description('Print the feedback that residents sent, newest first')
  .option('--limit <count>', 'how many to print', parseLimit, 20)
  .option('--screenshots <folder>', 'save their screenshots in this folder', locate)
  .action(async (options: DigestOptions) => {
    const { feedbackDigest } = await import('../services/feedback/digest.ts');
    await withContext(async (ctx) => console.log(await feedbackDigest(ctx, options)));
  });
