import { email } from '@buurtbaken/schemas/users';
import { InvalidArgumentError } from 'commander';

export function readEmail(input: string): string {
  const parsed = email.safeParse(input);
  if (!parsed.success) throw new InvalidArgumentError('It is not an e-mail address.');
  return parsed.data;
}
