import { remoteUser } from '../../../backend/tests/support/remote-residents.ts';

async function askDesk(service, input = {}) {
  const response = await nodeNetwork.fetch(`${process.env.TEST_DESK_URL}/${service}`, {
    method: 'POST',
    body: JSON.stringify(input),
  });
  const { result, failure } = await response.json();
  if (failure) throw new Error(failure);
  return result;
}

/** The centre of a town that no other test uses. There are about a hundred in a run. */
export const emptyTown = () => askDesk('town');

let townOfThisFile;

/**
 * `resident({ displayName, home, subscriber })` makes a neighbour in this file's own town, and
 * `resident({ email })` signs in to a demo account as it is.
 */
export async function resident(options = {}) {
  const profile = options.email
    ? options
    : {
        displayName: 'Anna',
        ...options,
        home: options.home ?? (await (townOfThisFile ??= emptyTown())),
      };
  return remoteUser(process.env.EXPO_PUBLIC_SERVER_URL, await askDesk('session', profile));
}

export async function demoModerator() {
  return remoteUser(process.env.EXPO_PUBLIC_SERVER_URL, await askDesk('moderator'));
}

export const signInCode = (email) => askDesk('code', { email });

/** Uploads a small photo as this resident. */
export const uploadPhoto = ({ token }) => askDesk('photo', { token });
