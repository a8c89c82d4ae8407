import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { addBreadcrumb, close, flush, getClient, setExtra, setUser } from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '@/components/crash/crash-boundary';
import { ApiError } from '@/lib/api-error';
import { reportCrash, startCrashReports } from '@/services/crash-reports';
import { startSession } from '@/services/session';
import { press, resident } from './support/app';

const envelopes = [];
const receiver = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end('{}');
});

beforeAll(() => once(receiver.listen(0, '127.0.0.1'), 'listening'));
afterAll(async () => {
  await close();
  receiver.close().closeAllConnections();
});

test('without a DSN, Sentry does not start', async () => {
  startCrashReports(undefined);
  await reportCrash(new Error('nobody hears this'));
  expect(getClient()).toBeUndefined();
});

test('a crash shows the recovery screen, and Sentry gets its place in the code and the user id', async () => {
  const anna = await resident({ displayName: 'Anna Geheim' });
  await startSession(anna);
  startCrashReports(`http://key@127.0.0.1:${receiver.address().port}/1`);
  await reportCrash(new ApiError('offline'));

  const secrets = [anna.email, anna.token, anna.displayName, anna.home.lat, 'mijn bericht'];
  addBreadcrumb({ message: secrets.join() });
  setExtra('draft', secrets);
  setUser({ email: anna.email, ip_address: '{{auto}}' });
  let isBroken = true;
  function BrokenChat() {
    if (isBroken) throw new TypeError(`Cannot draw ${secrets.join()}`);
    return <Text>Working again</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await render(
    <CrashBoundary>
      <BrokenChat />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  isBroken = false;
  await press('Restart');
  expect(screen.getByText('Working again')).toBeOnTheScreen();

  await flush();
  expect(envelopes).toHaveLength(1);
  for (const secret of secrets) expect(envelopes[0]).not.toContain(String(secret));
  const event = JSON.parse(envelopes[0].split('\n')[2]);
  expect(event.user).toEqual({ id: anna.id });
  expect(event.breadcrumbs).toBeUndefined();
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(JSON.stringify(event.exception)).toContain('BrokenChat');
});
