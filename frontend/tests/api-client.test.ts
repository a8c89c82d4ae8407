import { user } from '@buurtbaken/schemas/users';
import * as z from 'zod';
import { api, noContent } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { endSession, startSession } from '@/services/session';
import { useSession } from '@/store/session';
import { resident } from './support/server';

const answerOnce = (status, text) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({ status, text: async () => text });

let anna;
beforeEach(async () => {
  anna = await resident();
  await startSession(anna);
});
afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await endSession();
});

test('a read gives up after ten seconds, and not before', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true })
    .mockImplementationOnce(
      (_address, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  const onFailure = jest.fn();
  api.get('/me', user).catch(onFailure);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('a refusal carries its code and its fields', async () => {
  await expect(api.patch('/me', user, { displayName: 'A' })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { displayName: { code: 'too_short', limit: 2 } },
  });
});

test('a reply of the wrong shape is refused', async () => {
  await expect(api.get('/me', z.array(user))).rejects.toMatchObject({ code: 'bad_reply' });
});

test("a proxy's error page means that the server is unavailable", async () => {
  answerOnce(502, '<html>Bad Gateway</html>');
  await expect(api.get('/me', user)).rejects.toMatchObject({ code: 'unavailable' });
});

test('a 401 ends the session', async () => {
  await anna.post('/auth/sign-out');
  await expect(api.get('/me', user)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useSession.getState()).toMatchObject({ token: null, user: null, hasExpired: true });
});

test.each([200, 401])(
  'a late %i for an earlier session leaves the new one alone',
  async (status) => {
    const bo = await resident({ displayName: 'Bo' });
    let answer;
    jest
      .spyOn(globalThis, 'fetch')
      .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    const late = api.get('/me', user);
    await startSession(bo);
    const body = status === 200 ? anna.user : { code: 'unauthorized', message: '' };
    answer({ status, text: async () => JSON.stringify(body) });

    await expect(late).rejects.toMatchObject({ code: 'unauthorized' });
    expect(useSession.getState().user.id).toBe(bo.id);
  },
);

test('a 403 for a suspension marks the account read-only until its end', async () => {
  const retryAt = '2099-01-08T12:00:00.000Z';
  answerOnce(403, JSON.stringify({ code: 'suspended', message: '', retryAt }));
  await expect(api.post('/reports', noContent, {})).rejects.toMatchObject({ code: 'suspended' });
  expect(useSession.getState().user.suspendedUntil).toBe(retryAt);
});

test('what has become a 404 leaves the cache', async () => {
  const { id } = await anna.post('/reports', {
    category: 'other',
    title: 'Soon gone',
    description: '',
    ...anna.home,
  });
  const query = { queryKey: ['report'], queryFn: () => api.get(`/reports/${id}`, z.unknown()) };
  await queryClient.fetchQuery(query);
  await anna.delete(`/reports/${id}`);

  await expect(queryClient.fetchQuery(query)).rejects.toMatchObject({ code: 'not_found' });
  expect(queryClient.getQueryData(query.queryKey)).toBeUndefined();
});
