import { Command } from 'commander';

export const regionCommand: Command = new Command('region');
