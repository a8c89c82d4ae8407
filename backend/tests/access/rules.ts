/**
 * What each caller of `createWorld` gets: an error code, `ok`, or for a read that holds one of
 * the owner's posts, `shown`. Written from the spec, and not from the routes' own declarations.
 */

const all = (outcome) => ({
  signedOut: outcome,
  newcomer: outcome,
  outOfArea: outcome,
  blocker: outcome,
  blocked: outcome,
  suspended: outcome,
  stranger: outcome,
  moderator: outcome,
  owner: outcome,
});
const residents = (outcome) => ({
  ...all(outcome),
  signedOut: 'unauthorized',
  newcomer: 'onboarding_required',
});
const posting = (rule) => ({ ...rule, suspended: 'suspended' });
const onPost = (outcome) => ({
  ...residents(outcome),
  outOfArea: 'not_found',
  blocker: 'not_found',
});

const ANYONE = all('ok');
const WHOEVER_HAS_THE_LINK = all('shown');
const SIGNED_IN = { ...ANYONE, signedOut: 'unauthorized' };
const RESIDENTS = residents('ok');
const MY_OWN_POSTS = { ...RESIDENTS, owner: 'shown' };
const POSTS_IN_MY_AREA = { ...residents('shown'), outOfArea: 'ok', blocker: 'ok' };
const OWNER_ONLY = { ...onPost('forbidden'), owner: 'ok' };
const PARTICIPANTS = {
  ...RESIDENTS,
  outOfArea: 'not_found',
  stranger: 'not_found',
  moderator: 'not_found',
};
const CHAT_HEADER = { blocked: 'shown', suspended: 'shown', owner: 'shown' };

export const ROUTE_RULES = {
  'GET /health': ANYONE,
  'GET /ready': ANYONE,
  'GET /server-info': ANYONE,
  'POST /auth/code': ANYONE,
  'POST /auth/verify': ANYONE,
  'POST /auth/sign-out': SIGNED_IN,
  'POST /auth/sign-out-everywhere': SIGNED_IN,

  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'GET /me/data': { ...SIGNED_IN, owner: 'shown' },
  'POST /deletion-requests': SIGNED_IN,
  'DELETE /deletion-requests': SIGNED_IN,
  'GET /subscription': SIGNED_IN,
  'POST /subscription': SIGNED_IN,
  'DELETE /subscription': SIGNED_IN,
  'POST /feedback': SIGNED_IN,

  'POST /photos': RESIDENTS,
  'GET /photos/{id}/{size}': ANYONE,

  'GET /neighborhoods/lookup': SIGNED_IN,
  'GET /neighborhoods/search': SIGNED_IN,
  'GET /neighborhoods/{id}': SIGNED_IN,
  'GET /region': ANYONE,
  'GET /tiles/style.json': ANYONE,
  'GET /tiles/{z}/{x}/{y}': ANYONE,

  'GET /reports': POSTS_IN_MY_AREA,
  'GET /reports/summaries': POSTS_IN_MY_AREA,
  'GET /reports/mine': MY_OWN_POSTS,
  'POST /reports': posting({ ...RESIDENTS, outOfArea: 'outside_area' }),
  'GET /reports/{id}': onPost('shown'),
  'PATCH /reports/{id}': posting(OWNER_ONLY),
  'DELETE /reports/{id}': OWNER_ONLY,
  'POST /reports/{id}/confirmations': posting({ ...onPost('ok'), owner: 'own_report' }),
  'POST /reports/{id}/updates': posting(OWNER_ONLY),
  'POST /reports/{id}/resolve': posting(OWNER_ONLY),

  'GET /alerts': { ...POSTS_IN_MY_AREA, owner: 'ok' },
  'GET /alerts/unread': RESIDENTS,
  'POST /alerts/read': RESIDENTS,
  'GET /me/notification-settings': SIGNED_IN,
  'PATCH /me/notification-settings': SIGNED_IN,

  'GET /events': POSTS_IN_MY_AREA,
  'GET /events/pins': POSTS_IN_MY_AREA,
  'GET /events/days': POSTS_IN_MY_AREA,
  'GET /events/popular': POSTS_IN_MY_AREA,
  'GET /events/mine': MY_OWN_POSTS,
  'GET /events/quota': RESIDENTS,
  'POST /events': posting(RESIDENTS),
  'GET /events/{id}': onPost('shown'),
  'PATCH /events/{id}': posting(OWNER_ONLY),
  'PUT /events/{id}/attendance': posting(onPost('ok')),
  'DELETE /events/{id}/attendance': onPost('ok'),
  'POST /events/{id}/cancel': OWNER_ONLY,
  'PUT /events/{id}/skip': OWNER_ONLY,
  'DELETE /events/{id}/skip': posting(OWNER_ONLY),
  'GET /events/{id}/calendar.ics': onPost('shown'),
  'POST /events/{id}/calendar-link': onPost('ok'),
  'GET /calendars/events/{id}/{expires}/{signature}/event.ics': WHOEVER_HAS_THE_LINK,
  'GET /me/calendar-feed': RESIDENTS,
  'POST /me/calendar-feed': RESIDENTS,
  'DELETE /me/calendar-feed': RESIDENTS,
  'GET /calendars/feeds/{id}/{signature}/events.ics': WHOEVER_HAS_THE_LINK,
  'GET /e/{id}': WHOEVER_HAS_THE_LINK,
  'GET /e/{id}/image.jpg': ANYONE,
  'GET /e/{id}/event.ics': WHOEVER_HAS_THE_LINK,

  'GET /help-posts': POSTS_IN_MY_AREA,
  'GET /help-posts/mine': MY_OWN_POSTS,
  'POST /help-posts': posting(RESIDENTS),
  'GET /help-posts/{id}': onPost('shown'),
  'DELETE /help-posts/{id}': OWNER_ONLY,
  'PATCH /help-posts/{id}': posting(OWNER_ONLY),

  'GET /conversations': { ...RESIDENTS, ...CHAT_HEADER },
  'GET /conversations/unread': RESIDENTS,
  'POST /conversations': posting({ ...onPost('ok'), blocked: 'blocked', owner: 'forbidden' }),
  'GET /conversations/{id}': { ...PARTICIPANTS, ...CHAT_HEADER },
  'GET /conversations/{id}/messages': PARTICIPANTS,
  'POST /conversations/{id}/read': PARTICIPANTS,

  'GET /blocks': RESIDENTS,
  'PUT /blocks/{id}': RESIDENTS,
  'DELETE /blocks/{id}': RESIDENTS,
  'POST /flags': posting({ ...onPost('ok'), owner: 'forbidden' }),
  'GET /moderation/queue': { ...residents('forbidden'), moderator: 'shown' },
  'GET /moderation/decisions': { ...residents('forbidden'), moderator: 'ok' },
  'POST /moderation/decisions/{id}/undo': { ...residents('forbidden'), moderator: 'ok' },
  'POST /moderation/decisions': { ...residents('forbidden'), moderator: 'ok' },

  'GET /news': RESIDENTS,
  'GET /news/{id}/thumbnail': ANYONE,
  'GET /game/today': RESIDENTS,
  'POST /game/start': RESIDENTS,
  'POST /game/guesses': RESIDENTS,
  'GET /game/leaderboard': RESIDENTS,
};

export const EVENT_RULES = {
  'message:send': posting({ ...PARTICIPANTS, blocker: 'blocked', blocked: 'blocked' }),
  'message:delivered': PARTICIPANTS,
};

/** Who hears, on an open socket, of the owner's new report and of a message to the owner. */
export const LISTENERS = {
  'report:changed': ['blocked', 'suspended', 'stranger', 'moderator', 'owner'],
  'alert:new': ['blocked', 'suspended', 'stranger', 'moderator'],
  'report:removed': ['blocked', 'suspended', 'stranger', 'moderator', 'owner'],
  'message:new': ['owner'],
  'conversation:updated': ['owner'],
  'message:delivered': ['owner'],
};
