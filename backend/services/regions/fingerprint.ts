import { hash } from 'node:crypto';

/** A short name for some data, which changes when the data does. */
export function fingerprint(data: unknown): string {
  return hash('sha256', JSON.stringify(data)).slice(0, 12);
}
