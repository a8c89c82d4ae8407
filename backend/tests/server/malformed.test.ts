import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';
import { sendRequest, VALID_EVENTS, VALID_REQUESTS } from '../support/valid-requests.ts';
import { createWorld } from '../support/world.ts';

const app = useTestApp();
const PER_ROUTE = 60;
const PER_EVENT = 300;
const runs = (numRuns) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns,
  endOnFailure: true,
});

const UUID = '3f1c1b1e-8a55-4c0e-9d3b-6f0a4c1d2e7b';
const awkwardScalar = fc.constantFrom(
  '',
  '     ',
  '\0',
  'tekst\0tekst',
  "'; drop table users; --",
  '%',
  '_\\',
  '<script>alert(1)</script>',
  'half \ud800 teken',
  '\r\nX-Header: 1',
  'a'.repeat(3000),
  `e${'\u0301'.repeat(500)}`,
  '../..',
  '__proto__',
  'constructor',
  '{a,b}',
  '(a & !b) | :*',
  'NaN',
  'Infinity',
  '1e999',
  '9,9,1,1',
  '-180,-90,180,90',
  '2027-02-30',
  '2027-13',
  '0000-01',
  '0000-01-01',
  '9999-12-31',
  '1900-01-01',
  '2199-12-31',
  '0000-01-01T00:00:00Z',
  '2199-12-31T23:59:59+23:59',
  '2027-03-28T02:30:00+01:00',
  '24:00',
  UUID,
  -1,
  0,
  0.5,
  90,
  5e-324,
  2 ** 31,
  2 ** 53,
  -1e308,
  true,
  null,
);
const cursor = fc
  .array(awkwardScalar, { maxLength: 3 })
  .map((key) => Buffer.from(JSON.stringify([...key, UUID])).toString('base64url'));
const awkward = fc.oneof(
  { weight: 10, arbitrary: awkwardScalar },
  fc.constant(undefined),
  fc.array(awkwardScalar, { maxLength: 4 }),
  fc.dictionary(fc.constantFrom('lat', 'lng', 'postcode', 'every', 'until', 'from'), awkwardScalar),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);
const rawBody = fc.record({
  type: fc.constantFrom(
    'application/json',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  ),
  bytes: fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    awkward.map((value) => JSON.stringify(value)),
    fc.constant('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf'),
  ),
});

/** Every input that the route describes, optional ones included, as `[part, name]`. */
async function inputsOf(route) {
  const [method, path] = route.split(' ');
  const { parameters = [], requestBody } = (await app.client().get('/openapi.json')).body.paths[
    path
  ][method.toLowerCase()];
  const fields = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
  return [
    ...parameters.map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...fields.map((name) => ['body', name]),
  ];
}

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));

function spoil(request, [part, name], value) {
  return {
    ...request,
    [part]: { ...request[part], [name]: part === 'body' ? value : asText(value) },
  };
}

test('at least 5,000 malformed requests and events are sent', () => {
  const planned =
    Object.keys(VALID_REQUESTS).length * PER_ROUTE + Object.keys(VALID_EVENTS).length * PER_EVENT;
  expect(planned).toBeGreaterThanOrEqual(5000);
});

test.each(Object.keys(VALID_REQUESTS))('malformed input to %s is never a 500', async (route) => {
  const world = await createWorld(app);
  const { owner, stranger, moderator } = world.callers;
  const caller = route.includes('/moderation')
    ? moderator
    : /conversations$|flags|confirmations/.test(route)
      ? stranger
      : owner;
  const valid = await VALID_REQUESTS[route](world, caller, route);
  const described = await inputsOf(route);
  const inputs = described.length > 0 ? described : [['query', 'unknown']];
  const isWrite = !route.startsWith('GET');

  const spoiled = fc
    .constantFrom(...inputs)
    .chain((input) =>
      (input[1] === 'cursor' ? fc.oneof(cursor, awkward) : awkward).map((value) =>
        spoil(valid, input, value),
      ),
    );
  const unreadable = rawBody.map(({ type, bytes }) => ({
    ...valid,
    body: bytes,
    headers: { 'content-type': type },
  }));

  await fc.assert(
    fc.asyncProperty(
      isWrite ? fc.oneof({ weight: 4, arbitrary: spoiled }, unreadable) : spoiled,
      async (request) => {
        // Otherwise the limits would answer before the route does.
        if (isWrite) await app.ctx.db.deleteFrom('rateLimits').execute();
        const { status, body, headers } = await sendRequest(caller, route, request);
        expect(status).toBeLessThan(500);
        if (status >= 400 && !headers['content-type'].startsWith('text/html'))
          expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      },
    ),
    runs(PER_ROUTE),
  );
  await app.runJobs();
});

test.each(Object.keys(VALID_EVENTS))(
  'a malformed %s is answered, and the socket lives on',
  async (name) => {
    const world = await createWorld(app);
    const socket = await world.callers.owner.connect();
    const valid = VALID_EVENTS[name](world, world.callers.owner);
    const spoiled = fc
      .tuple(fc.constantFrom('id', ...Object.keys(valid)), awkward)
      .map(([key, value]) => ({ ...valid, [key]: value }));
    const payload = fc.oneof({ weight: 4, arbitrary: spoiled }, awkward, fc.uint8Array());

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          { weight: 9, arbitrary: fc.constant(name) },
          fc.constantFrom('error', 'constructor', 7),
        ),
        payload,
        async (event, value) => {
          const answer = await socket.emitWithAck(event, value);
          expect(answer.error?.code).not.toBe('internal');
        },
      ),
      runs(PER_EVENT),
    );
    socket.emit(name);
    await app.ctx.db.deleteFrom('rateLimits').execute();
    expect((await socket.emitWithAck(name, valid)).ok).toBe(true);
  },
);

test('a malformed token is refused at the handshake', async () => {
  await fc.assert(
    fc.asyncProperty(awkward, (token) =>
      expect(app.client(token).connect())
        .rejects.toThrow('unauthorized')
        .then(() => true),
    ),
    runs(50),
  );
});
