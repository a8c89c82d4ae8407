import { randomUUID } from 'node:crypto';
import { distanceMeters } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import { remoteClient, signIn } from './remote-client.ts';

export const freshEmail = () => `${randomUUID()}@example.test`;

/** A user's way in: `get`, `post`, `put`, `patch` and `delete` give the body, or throw a refusal. */
export function remoteUser(address, { token, user }) {
  const client = remoteClient(address, token);
  const bodyOf = ({ status, body }) => {
    if (status >= 400) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  const verb = (method) => (path, body?) => client.request(method, path, body).then(bodyOf);
  return {
    ...user,
    token,
    user,
    request: client.request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    upload: (bytes) => client.upload(bytes).then(bodyOf),
  };
}

/** Signs in through the real routes, and makes the given changes to the profile. */
export async function createSession(server, { email = freshEmail(), subscriber, ...profile } = {}) {
  const { token } = await signIn(server, email);
  const me = remoteUser(server.address, { token });
  if (subscriber) await me.post('/subscription');
  return { token, user: await me.patch('/me', { language: 'en', ...profile }) };
}

/** Homes that are out of each other's sight and in different municipalities, with no demo content. */
export async function* emptyTowns(server) {
  const visitor = remoteUser(server.address, await createSession(server));
  const given = [];
  for (let lng = 6.9; lng > 3.6; lng -= 0.17) {
    for (let lat = 51.3; lat < 53.4; lat += 0.11) {
      const { status, body: place } = await visitor.request(
        'GET',
        `/neighborhoods/lookup?lat=${lat}&lng=${lng}`,
      );
      const isApartFrom = (other) =>
        other.municipalityId !== place.municipalityId &&
        distanceMeters(other.center, place.center) > 2.2 * VISIBLE_RADIUS_METERS;
      if (status !== 200 || place.province === 'Flevoland' || !given.every(isApartFrom)) continue;
      given.push(place);
      yield place.center;
    }
  }
  throw new Error('Every town has been given out.');
}
