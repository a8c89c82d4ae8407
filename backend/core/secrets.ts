import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import type { Context } from './context.ts';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}

/** What is stored of a random token, so that a copy of the database opens nothing. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** A keyed hash. Let the first part name the purpose, so that no signature serves two. */
export function sign({ signingKey }: Context, ...parts: (string | number | boolean)[]): string {
  return createHmac('sha256', signingKey).update(JSON.stringify(parts)).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}

export async function loadSigningKey(db: Context['db']): Promise<string> {
  const { value } = await db
    .insertInto('serverState')
    .values({ key: 'signing_key', value: randomToken() })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key: 'signing_key' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
