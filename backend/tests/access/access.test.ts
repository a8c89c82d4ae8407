import { expect, test } from 'vitest';
import { chatSocketEvents } from '../../api/chat-socket.ts';
import { online } from '../chat/factories.ts';
import { postReport, settle } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import {
  describedRoutes,
  sendRequest,
  VALID_EVENTS,
  VALID_REQUESTS,
} from '../support/valid-requests.ts';
import { createWorld, POST_TITLE, PRIVATE_MESSAGE } from '../support/world.ts';
import { EVENT_RULES, LISTENERS, ROUTE_RULES } from './rules.ts';

const app = useTestApp();
const keysOf = (table) => Object.keys(table).sort();

/** Asks as each caller in turn, and checks that only the owner ever gets what is private. */
async function outcomesOf(world, ask) {
  const outcomes = {};
  for (const [name, caller] of Object.entries(world.callers)) {
    const { outcome, text } = await ask(caller);
    outcomes[name] = outcome;
    const secrets = [world.callers.owner.email, PRIVATE_MESSAGE];
    if (name !== 'owner')
      expect(
        secrets.filter((secret) => text.includes(secret)),
        name,
      ).toEqual([]);
  }
  return outcomes;
}

function expectAsDescribed(route, status, contentType) {
  const [method, path] = route.split(' ');
  const { responses } = app.api.swagger().paths[path][method.toLowerCase()];
  const described = responses[status < 400 ? status : 'default'];
  expect(described, `${status} in /openapi.json`).toBeDefined();
  expect(Object.keys(described.content ?? {})[0]).toBe(contentType?.split(';')[0]);
}

/** Pins have no title, and the month view has only days. */
function holdsAPost({ report, event }, text) {
  return [POST_TITLE, `"id":"${report.id}"`, `"id":"${event.id}"`, '"days":["'].some((mark) =>
    text.includes(mark),
  );
}

test('every route and socket event is in the tables', async () => {
  const routes = (await describedRoutes(app)).sort();
  expect(keysOf(ROUTE_RULES)).toEqual(routes);
  expect(keysOf(VALID_REQUESTS)).toEqual(routes);

  const events = chatSocketEvents.map(({ name }) => name).sort();
  expect(keysOf(EVENT_RULES)).toEqual(events);
  expect(keysOf(VALID_EVENTS)).toEqual(events);
});

test.each(Object.entries(ROUTE_RULES))('who may call %s', async (route, rule) => {
  const world = await createWorld(app);
  const outcomes = await outcomesOf(world, async (caller) => {
    const request = await VALID_REQUESTS[route](world, caller, route);
    const { status, body, raw, headers } = await sendRequest(caller, route, request);
    expectAsDescribed(route, status, headers['content-type']);
    const text = raw.toString();
    const isShown = (route.startsWith('GET') || status >= 400) && holdsAPost(world, text);
    return { text, outcome: isShown ? 'shown' : status < 400 ? 'ok' : body.code };
  });
  expect(outcomes).toEqual(rule);
});

test.each(Object.entries(EVENT_RULES))('who may send %s', async (name, rule) => {
  const world = await createWorld(app);
  const outcomes = await outcomesOf(world, async (caller) => {
    const answer = await caller.connect().then(
      (socket) => socket.emitWithAck(name, VALID_EVENTS[name](world, caller)),
      (refusal) => ({ error: refusal.data }),
    );
    return { text: JSON.stringify(answer), outcome: answer.ok ? 'ok' : answer.error.code };
  });
  expect(outcomes).toEqual(rule);
});

test('who hears each event of the server', async () => {
  const { callers, neighbor, conversation } = await createWorld(app);
  const sockets = {};
  for (const [name, caller] of Object.entries(callers))
    if (caller.token) sockets[name] = await caller.connect();

  const report = await postReport(callers.owner);
  await app.runJobs();
  await callers.owner.delete(`/reports/${report.id}`);
  await (await online(neighbor, conversation.id)).say('Hoi');
  await neighbor.post(`/conversations/${conversation.id}/read`, { position: 1 });
  for (const [name, socket] of Object.entries(sockets)) await settle(callers[name], socket);

  const listenersOf = (event) =>
    Object.keys(sockets).filter((name) => sockets[name].received(event).length > 0);
  expect(
    Object.fromEntries(Object.keys(LISTENERS).map((event) => [event, listenersOf(event)])),
  ).toEqual(LISTENERS);
});
