import { Command } from 'commander';

export const moderatorCommand: Command = new Command('moderator');
