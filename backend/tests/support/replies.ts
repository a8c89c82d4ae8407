import { expect } from 'vitest';

/** The body of a request that has to succeed. */
export async function accepted(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}
