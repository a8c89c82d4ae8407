import { resident } from './server';

/** Three neighbours flag the event, which hides it until a moderator has looked. */
export async function flagThrice({ id }, home) {
  for (let flags = 0; flags < 3; flags++) {
    const neighbor = await resident({ home });
    await neighbor.post('/flags', { targetType: 'event', targetId: id, reason: 'Spam' });
  }
}
