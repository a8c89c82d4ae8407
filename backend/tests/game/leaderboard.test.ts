import { LEADERBOARD_SIZE } from '@buurtbaken/schemas/game';
import { dayOf } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { addToStandings } from '../../services/game/leaderboard.ts';
import { START, useTestApp } from '../support/test-app.ts';
import { play } from './support.ts';

const app = useTestApp();

async function player(displayName, guesses, options = {}) {
  const resident = await app.resident({ displayName, ...options });
  await play(app, resident, { guesses });
  app.clock.advance(1000);
  return resident;
}

async function board(viewer, scope) {
  const { body } = await viewer.get('/game/leaderboard', { scope });
  return body.items.map(({ rank, player, score }) => `${rank} ${player.displayName} ${score}`);
}

test('equal scores share a rank, and the earlier one stands first', async () => {
  const anna = await player('Anna', 7);
  await player('Cas', 2);
  await player('Bo', 2);
  expect(await board(anna, 'today')).toEqual(['1 Cas 800', '1 Bo 800', '3 Anna 0']);
});

test('the week adds up from Monday to Sunday', async () => {
  const anna = await player('Anna', 6);
  app.clock.set('2027-03-14T22:59:00Z');
  await play(app, anna, { guesses: 2 });
  await player('Bo', 1);
  expect(await board(anna, 'today')).toEqual(['1 Bo 900', '2 Anna 800']);
  expect(await board(anna, 'week')).toEqual(['1 Anna 1200', '2 Bo 900']);

  app.clock.set('2027-03-14T23:00:00Z');
  const { body } = await anna.get('/game/leaderboard', { scope: 'week' });
  expect(body).toMatchObject({ items: [], me: null });
});

test('the neighbourhood board has only neighbours', async () => {
  const anna = await player('Anna', 3);
  await player('Bo', 2);
  await player('Cas', 1, { home: { postcode: '3511 AB' } });
  expect(await board(anna, 'neighborhood')).toEqual(['1 Bo 800', '2 Anna 700']);
});

test('someone I have blocked is left out, for me alone', async () => {
  const [anna, bo] = [await player('Anna', 3), await player('Bo', 2)];
  await app.ctx.db
    .insertInto('blocks')
    .values({ blockerId: anna.id, blockedId: bo.id, createdAt: START })
    .execute();
  expect(await board(anna, 'today')).toEqual(['1 Anna 700']);
  expect(await board(bo, 'today')).toEqual(['1 Bo 800', '2 Anna 700']);
});

test('my own rank shows when I am below the list', async () => {
  for (let rival = 0; rival < LEADERBOARD_SIZE + 2; rival++) {
    await addToStandings(app.ctx, (await app.resident()).id, dayOf(START), 500 + rival);
  }
  const anna = await player('Anna', 6);
  const { body } = await anna.get('/game/leaderboard');
  expect(body.items).toHaveLength(LEADERBOARD_SIZE);
  expect(body.me).toMatchObject({ rank: LEADERBOARD_SIZE + 3, player: { id: anna.id } });
});

test.each(['today', 'week', 'neighborhood'])(
  'my rank for %s follows blocks, erasure and new scores',
  async (scope) => {
    const rivals = [];
    for (let count = 0; count < LEADERBOARD_SIZE + 5; count++) rivals.push(await app.resident());
    for (const { id } of rivals) await addToStandings(app.ctx, id, dayOf(START), 500);
    const anna = await player('Anna', 6);
    await anna.put(`/blocks/${rivals[0].id}`);
    await app.ctx.db.deleteFrom('users').where('id', '=', rivals[1].id).execute();
    await addToStandings(app.ctx, rivals[2].id, dayOf(START), 100);
    expect((await anna.get('/game/leaderboard', { scope })).body.me.rank).toBe(
      LEADERBOARD_SIZE + 4,
    );
  },
);

test('an unknown scope is refused', async () => {
  const anna = await app.resident();
  expect((await anna.get('/game/leaderboard', { scope: 'year' })).status).toBe(400);
});
