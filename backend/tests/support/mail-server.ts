import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/harness/free-port.ts';

/** A real SMTP server on loopback that keeps what it receives, and can be stopped and started. */
export async function startMailServer() {
  const port = await freePort();
  const messages = [];
  let server;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('unknown@') ? new Error(`${address} is unknown`) : undefined),
      async onData(stream, { envelope }, done) {
        messages.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
        done();
      },
    });
    // A sender that is killed resets its connection.
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    codeFor: (email) =>
      messages.findLast(({ to }) => to === email).source.match(/code is (\d{6})/)[1],
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
