import { randomUUID } from 'node:crypto';
import { eventInput } from '../events/factories.ts';
import { helpDraft } from '../help/factories.ts';
import { decide } from '../moderation/factories.ts';
import { draft, MARKET } from '../reports/factories.ts';
import { blankImage, uploadPhoto } from './images.ts';

const plain = () => ({});
const withBody = (body) => () => ({ body });
const withQuery = (query) => () => ({ query });
const on = (thing, body?) => (world) => ({ params: { id: world[thing].id }, body });
const conversationOf = (world, caller) => (caller.conversation ?? world.conversation).id;
const onConversation = (body?) => (world, caller) => ({
  params: { id: conversationOf(world, caller) },
  body,
});

/** The parameters of a link that the server handed out, by the route's own pattern. */
function fromLink(route, link) {
  const { pathname, searchParams } = new URL(link, 'http://localhost');
  const pattern = route.split(' ')[1].replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  return {
    params: { ...new RegExp(pattern).exec(pathname).groups },
    query: Object.fromEntries(searchParams),
  };
}

const linkOf = (userOf, pathOf) => async (world, _caller, route) =>
  fromLink(route, (await userOf(world).post(pathOf(world))).body.url);

async function onPublicEvent({ callers: { owner }, event }) {
  await owner.patch(`/events/${event.id}`, {
    isPublic: true,
    imageId: (await uploadPhoto(owner)).id,
  });
  return { params: { id: event.id } };
}

/**
 * For each route, a request that succeeds in a fresh `createWorld` for whoever may make it:
 * `(world, caller, route)` gives its `params`, `query` and `body`.
 */
export const VALID_REQUESTS = {
  'GET /health': plain,
  'GET /ready': plain,
  'GET /server-info': plain,
  'POST /auth/code': () => ({ body: { email: `${randomUUID()}@example.test` } }),
  async 'POST /auth/verify'({ app }) {
    const email = `${randomUUID()}@example.test`;
    await app.client().post('/auth/code', { email });
    return { body: { email, code: /\d{6}/.exec(app.mails.at(-1).text)[0] } };
  },
  'POST /auth/sign-out': plain,
  'POST /auth/sign-out-everywhere': plain,

  'GET /me': plain,
  'PATCH /me': withBody({ language: 'en', home: MARKET }),
  'GET /me/data': plain,
  'POST /deletion-requests': plain,
  'DELETE /deletion-requests': plain,
  'GET /subscription': plain,
  'POST /subscription': plain,
  'DELETE /subscription': plain,
  'POST /feedback': withBody({ text: 'Fijne app, dank jullie wel.' }),

  async 'POST /photos'() {
    const body = new FormData();
    body.set('file', new Blob([await blankImage(8, 8).jpeg().toBuffer()]), 'foto.jpg');
    return { body };
  },
  'GET /photos/{id}/{size}': ({ photo }, _caller, route) => fromLink(route, photo.url),

  'GET /neighborhoods/lookup': withQuery(MARKET),
  'GET /neighborhoods/search': withQuery({ q: 'Utrecht' }),
  'GET /neighborhoods/{id}': () => ({ params: { id: 'sample-binnenstad' } }),
  'GET /region': plain,
  'GET /tiles/style.json': plain,
  'GET /tiles/{z}/{x}/{y}': () => ({ params: { z: 0, x: 0, y: 0 } }),

  'GET /reports': withQuery({ range: '7d', bbox: '3,50,8,54', category: 'nuisance' }),
  'GET /reports/summaries': ({ report }) => ({ query: { ids: report.id } }),
  'GET /reports/mine': plain,
  'POST /reports': withBody(draft()),
  'GET /reports/{id}': on('report'),
  'PATCH /reports/{id}': on('report', { description: 'Nog steeds.' }),
  'DELETE /reports/{id}': on('report'),
  'POST /reports/{id}/confirmations': on('report'),
  'POST /reports/{id}/updates': on('report', { text: 'De politie is er.' }),
  'POST /reports/{id}/resolve': on('report', { note: 'Het is weer stil.' }),

  'GET /alerts': plain,
  'GET /alerts/unread': plain,
  'POST /alerts/read': withBody({}),
  'GET /me/notification-settings': plain,
  'PATCH /me/notification-settings': withBody({ quietHours: { from: '22:00', until: '07:00' } }),

  'GET /events': withQuery({ scope: 'local', from: '2027-03-10', q: 'eigenaar' }),
  'GET /events/pins': plain,
  'GET /events/days': withQuery({ month: '2027-03' }),
  'GET /events/popular': plain,
  'GET /events/mine': withQuery({ view: 'organizing' }),
  'GET /events/quota': plain,
  'POST /events': withBody(eventInput()),
  'GET /events/{id}': on('event'),
  'PATCH /events/{id}': on('event', { description: 'Ook bij regen.' }),
  'PUT /events/{id}/attendance': on('event'),
  'DELETE /events/{id}/attendance': on('event'),
  'POST /events/{id}/cancel': on('event'),
  'PUT /events/{id}/skip': on('event'),
  'DELETE /events/{id}/skip': on('skippedDate'),
  'GET /events/{id}/calendar.ics': on('event'),
  'POST /events/{id}/calendar-link': on('event'),
  'GET /calendars/events/{id}/{expires}/{signature}/event.ics': linkOf(
    ({ callers }) => callers.owner,
    ({ event }) => `/events/${event.id}/calendar-link`,
  ),
  'GET /me/calendar-feed': plain,
  'POST /me/calendar-feed': plain,
  'DELETE /me/calendar-feed': plain,
  'GET /calendars/feeds/{id}/{signature}/events.ics': linkOf(
    ({ neighbor }) => neighbor,
    () => '/me/calendar-feed',
  ),
  'GET /e/{id}': onPublicEvent,
  'GET /e/{id}/image.jpg': onPublicEvent,
  'GET /e/{id}/event.ics': onPublicEvent,

  'GET /help-posts': withQuery({ type: 'request' }),
  'GET /help-posts/mine': plain,
  'POST /help-posts': withBody(helpDraft({ needBy: '2027-03-20' })),
  'GET /help-posts/{id}': on('helpPost'),
  'DELETE /help-posts/{id}': on('helpPost'),
  'PATCH /help-posts/{id}': on('helpPost', { status: 'fulfilled' }),

  'GET /conversations': plain,
  'GET /conversations/unread': plain,
  'POST /conversations': ({ helpPost }) => ({
    body: { contextType: 'help', contextId: helpPost.id },
  }),
  'GET /conversations/{id}': onConversation(),
  'GET /conversations/{id}/messages': onConversation(),
  'POST /conversations/{id}/read': onConversation({ position: 1 }),

  'GET /blocks': plain,
  'PUT /blocks/{id}': on('neighbor'),
  'DELETE /blocks/{id}': on('neighbor'),
  'POST /flags': ({ event }) => ({
    body: { targetType: 'event', targetId: event.id, reason: 'Spam' },
  }),
  'GET /moderation/queue': plain,
  'POST /moderation/decisions': ({ helpPost }) => ({
    body: { targetType: 'help', targetId: helpPost.id, action: 'hide' },
  }),
  'GET /moderation/decisions': plain,
  async 'POST /moderation/decisions/{id}/undo'(world) {
    const { moderator } = world.callers;
    world.decision ??= (await decide(moderator, 'hide')).body;
    return { params: { id: world.decision.id }, body: { action: 'restore' } };
  },

  'GET /news': withQuery({ province: 'Zeeland', kind: 'local' }),
  'GET /news/{id}/thumbnail': ({ newsId }) => ({ params: { id: newsId } }),
  'GET /game/today': plain,
  'POST /game/start': plain,
  async 'POST /game/guesses'(_world, caller) {
    await caller.post('/game/start');
    return { body: { word: 'fiets' } };
  },
  'GET /game/leaderboard': withQuery({ scope: 'week' }),
};

/** The same for the events that a client sends over the socket: each gives its payload. */
export const VALID_EVENTS = {
  'message:send': (world, caller) => ({
    conversationId: conversationOf(world, caller),
    text: 'Hoi',
  }),
  'message:delivered': (world, caller) => ({
    conversationId: conversationOf(world, caller),
    position: 1,
  }),
};

export function sendRequest(caller, route, { params = {}, query, body, headers }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]));
  return caller.request(
    method,
    query ? `${path}?${new URLSearchParams(query)}` : path,
    body,
    headers,
  );
}

/** Every route that the server describes, as `GET /reports/{id}`. */
export async function describedRoutes(app) {
  const { paths } = (await app.client().get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}
