import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { REPORTS_PER_HOUR } from '@buurtbaken/schemas/limits';
import { DAY_MS, HOUR_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { blankImage } from '../support/images.ts';
import { remoteClient } from '../support/remote-client.ts';
import { startDeployment } from './deployment.ts';
import { insist, openPhone } from './phone.ts';

const RESIDENTS = 16;
const CAPACITY = 5;
const CALM_MS = 3000;
const OUTAGE_MS = 3000;
const RECOVERY = { timeout: 90_000, interval: 500 };

async function planEvent(organizer) {
  const at = (offset) => new Date(Date.now() + offset).toISOString();
  const { body } = await organizer.request('POST', '/events', {
    title: 'Buurtborrel',
    description: '',
    place: 'Het plein',
    scope: 'local',
    capacity: CAPACITY,
    startsAt: at(7 * DAY_MS),
    endsAt: at(7 * DAY_MS + HOUR_MS),
  });
  return `/events/${body.id}`;
}

test('two servers lose nothing through a kill and the loss of database, mail and photo store', async () => {
  const { home, postgres, mail, photoStore, startServer, newResident } = await startDeployment({
    withBucket: true,
  });
  const servers = await Promise.all([startServer(), startServer()]);
  const addresses = servers.map(({ address }) => address);
  const image = await blankImage().jpeg().toBuffer();
  const seen = [];

  const phones = [];
  for (let index = 0; index < RESIDENTS; index += 1) {
    const resident = await newResident(servers[index % 2], `buur${index}`);
    phones.push({
      ...openPhone(resident, addresses, addresses[index % 2], seen),
      posted: [],
      sent: [],
    });
  }

  async function postReport(phone, photoIds = []) {
    const report = {
      id: randomUUID(),
      category: 'nuisance',
      title: 'Harde muziek',
      description: '',
      photoIds,
      ...home,
    };
    const { body } = await phone.request('POST', '/reports', report);
    if (body.code !== 'report_limit') phone.posted.push(body.id);
  }

  async function chat(phone) {
    const text = `${phone.id} ${phone.sent.length}`;
    const { body } = await phone.send({
      id: randomUUID(),
      conversationId: phone.conversationId,
      text,
    });
    expect(body.text).toBe(text);
    phone.sent.push(text);
  }

  // Each pair chats across the two servers.
  for (let index = 0; index < RESIDENTS; index += 2) {
    const [author, reader] = phones.slice(index);
    await postReport(author);
    const { body } = await reader.request('POST', '/conversations', {
      contextType: 'report',
      contextId: author.posted[0],
    });
    Object.assign(author, { partner: reader, conversationId: body.id });
    Object.assign(reader, { partner: author, conversationId: body.id });
  }
  const event = await planEvent(phones[0]);

  async function attend(phone) {
    const { status, body } = await phone.request(
      phone.isGoing ? 'DELETE' : 'PUT',
      `${event}/attendance`,
    );
    if (status !== 200) return expect(body.code).toBe('event_full');
    expect(body.goingCount).toBeLessThanOrEqual(CAPACITY);
    phone.isGoing = !phone.isGoing;
  }

  async function postWithPhoto(phone) {
    const { body } = await phone.call((client) => client.upload(image));
    await postReport(phone, [body.id]);
  }

  let isUnderLoad = true;
  async function repeat(pauseMs, action, firstAfterMs = 0) {
    for (await delay(firstAfterMs); isUnderLoad; await delay(pauseMs)) await action();
  }
  const askCode = () =>
    remoteClient(addresses[1]).post('/auth/code', { email: `${randomUUID()}@example.nl` });
  const load = Promise.all([
    repeat(500, () => insist(seen, askCode)),
    ...phones.flatMap((phone, index) => [
      repeat(6000, () => postWithPhoto(phone), index * 375),
      repeat(1200, () => attend(phone), index * 75),
      repeat(500, () => chat(phone)),
    ]),
  ]);

  async function outage(service, stop, start) {
    await delay(CALM_MS);
    await stop();
    const refusal = {
      code: 'unavailable',
      message: `The ${service} is unavailable. Try again shortly.`,
    };
    await expect
      .poll(() => seen.filter(({ status }) => status === 503).map(({ body }) => body), RECOVERY)
      .toContainEqual(refusal);
    await delay(OUTAGE_MS);
    await start();
  }

  async function faults() {
    await delay(CALM_MS);
    await servers[0].stop('SIGKILL');
    servers.push(await startServer({ PORT: new URL(addresses[0]).port }));
    await outage('database', postgres.crash, postgres.start);
    await outage('mail server', mail.stop, mail.start);
    await outage('photo store', photoStore.freeze, photoStore.thaw);
    await delay(CALM_MS);
  }
  await Promise.all([load, faults().finally(() => (isUnderLoad = false))]);

  // With every socket back, one more report and message each can only arrive live.
  await expect.poll(() => phones.every(({ socket }) => socket.connected), RECOVERY).toBe(true);
  const latecomer = {
    ...openPhone(await newResident(servers[1], 'laatste'), addresses, addresses[1], seen),
    posted: [],
  };
  await Promise.all([postReport(latecomer), ...phones.map(chat)]);

  for (const phone of phones) {
    const stored = await phone.allOf('/reports/mine');
    expect(stored.map(({ id }) => id).sort()).toEqual(phone.posted.toSorted());
    expect(stored.length).toBeLessThanOrEqual(REPORTS_PER_HOUR);
    const { body: newest } = await phone.request('GET', `/reports/${phone.posted.at(-1)}`);
    expect((await phone.request('GET', newest.photoUrls[0])).status).toBe(200);

    const others = [...phones, latecomer]
      .filter((other) => other !== phone)
      .flatMap(({ posted }) => posted)
      .sort();
    await expect.poll(() => [...phone.alertedReports].sort(), RECOVERY).toEqual(others);
    expect(await phone.allOf('/alerts')).toHaveLength(others.length);

    const received = () => [...phone.messages].sort(([a], [b]) => a - b).map(([, text]) => text);
    await expect
      .poll(() => received().filter((text) => text.startsWith(phone.partner.id)), RECOVERY)
      .toEqual(phone.partner.sent);
  }
  expect((await phones[0].request('GET', event)).body.goingCount).toBe(
    phones.filter(({ isGoing }) => isGoing).length,
  );
  expect(seen.filter(({ body }) => body?.code === 'internal')).toEqual([]);
  for (const address of addresses)
    expect((await remoteClient(address).get('/ready')).status).toBe(200);

  const logs = servers.map((server) => server.output()).join('');
  for (const line of logs.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('msg');
  for (const secret of ['@example.nl', 'Sign-in code', String(home.lat)])
    expect(logs).not.toContain(secret);

  const count = (field) => phones.flatMap((phone) => phone[field]).length;
  const refused = seen.filter(({ body }) => body?.code === 'unavailable').length;
  console.log(
    `${count('posted')} reports and ${count('sent')} messages stored; ${refused} calls refused and repeated`,
  );
});
