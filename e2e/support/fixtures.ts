import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import {
  createSession,
  emptyTowns,
  remoteUser,
} from '../../backend/tests/support/remote-residents.ts';
import { spawnServer } from '../../scripts/harness/server-process.ts';

export { expect };

/** The browser logs each refused or unreachable request by itself; the app then deals with it. */
const EXPECTED_CONSOLE =
  /^Failed to load resource: (net::|.* status of 4)|^WebSocket connection to/;

async function startServer() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'buurtbaken-e2e-'));
  const server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: 'memory:' });
  return {
    ...server,
    towns: emptyTowns(server),
    remove: () => server.stop().finally(() => rmSync(dataDir, { recursive: true, force: true })),
  };
}

function watchForFaults(context, address, faults) {
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    const isFault = message.type() === 'error' && !EXPECTED_CONSOLE.test(message.text());
    if (isFault) faults.push(`Console error: ${message.text()}`);
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== address) faults.push(`Request to ${origin}`);
  });
}

export const test = base.extend({
  servers: [
    async ({}, use) => {
      const current = { file: undefined, server: undefined };
      await use(current);
      await current.server?.remove();
    },
    { scope: 'worker' },
  ],

  /** The real server with its demo content, a new one for each spec file. */
  async server({ servers }, use, { file }) {
    if (servers.file !== file) {
      await servers.server?.remove();
      Object.assign(servers, { file, server: await startServer() });
    }
    await use(servers.server);
  },

  baseURL: ({ server }, use) => use(server.address),

  /** Any console error, crash or request to another host fails the test. */
  async faults({}, use) {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  async context({ context, server, faults }, use) {
    watchForFaults(context, server.address, faults);
    await use(context);
  },

  /** The centre of a town that this test has to itself. */
  town: async ({ server }, use) => use((await server.towns.next()).value),

  /**
   * `resident({ displayName, home, subscriber })` makes a neighbour in this test's town, and
   * `resident({ email })` signs in to a demo account as it is.
   */
  async resident({ server, town }, use) {
    await use(async (options = {}) => {
      const profile = options.email ? options : { displayName: 'Anna', home: town, ...options };
      return remoteUser(server.address, await createSession(server, profile));
    });
  },

  /**
   * `open(resident, 'reports/123')` opens the app signed in, and gives the page. The first call
   * uses the test's own `page`; a later one, or one with context options, is another phone.
   */
  async open({ page, browser, server, faults }, use) {
    const others = [];
    let isPageFree = true;

    async function anotherPhone(options) {
      const context = await browser.newContext(options);
      others.push(context);
      watchForFaults(context, server.address, faults);
      return context.newPage();
    }

    await use(async ({ token, user }, link = '', options?) => {
      const phone = isPageFree && !options ? page : await anotherPhone(options);
      isPageFree &&= phone !== page;
      await phone.goto('/health');
      await phone.evaluate((rows) => Object.assign(localStorage, rows), {
        token,
        'user:me': JSON.stringify(user),
      });
      await phone.goto(`/app/${link}`);
      return phone;
    });
    await Promise.all(others.map((context) => context.close()));
  },
});
