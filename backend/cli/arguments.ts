import { resolve } from 'node:path';
import { email } from '@buurtbaken/schemas/users';
import { InvalidArgumentError } from 'commander';

export function readEmail(input: string): string {
  const parsed = email.safeParse(input);
  if (!parsed.success) throw new InvalidArgumentError('It is not an e-mail address.');
  return parsed.data;
}

/** npm runs a script in the project's root, and tells it where the command was typed. */
export function locate(pathOrUrl: string): string {
  return pathOrUrl.includes('://') ? pathOrUrl : resolve(process.env.INIT_CWD ?? '', pathOrUrl);
}
