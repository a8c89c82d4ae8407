import { Command } from 'commander';

export const feedbackCommand: Command = new Command('feedback');
