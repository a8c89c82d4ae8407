import { day } from '@buurtbaken/schemas/common';
import { instantAt } from '@buurtbaken/schemas/time';
import { Command, InvalidArgumentError } from 'commander';
import { systemClock } from '../core/clock.ts';
import { locate } from './arguments.ts';

function parseDay(value: string): Date {
  if (!day.safeParse(value).success) throw new InvalidArgumentError('Give a day as YYYY-MM-DD.');
  return instantAt(value);
}

export const calendarCommand: Command = new Command('calendar')
  .description('Print the events that an iCalendar source would add, without storing them')
  .argument('<source>', 'a file or an address', locate)
  .option('--from <day>', 'read the year from this day, not from now', parseDay)
  .action(async (source: string, { from = systemClock.now() }: { from?: Date }) => {
    const { previewCalendar } = await import('../services/calendars/preview.ts');
    console.log(await previewCalendar(source, from));
  });
