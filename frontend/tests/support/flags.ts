import { demoModerator, resident } from './server';

const flagged = [];

/** Three neighbours flag the post, which hides it until a moderator has looked. */
export async function flagThrice(targetType, { id }, home?) {
  const target = { targetType, targetId: id };
  for (let flags = 0; flags < 3; flags++) {
    const neighbor = await resident({ home });
    await neighbor.post('/flags', { ...target, reason: 'Spam' });
  }
  flagged.push(target);
}

// All tests share one queue, and its screen draws only the first few items.
afterEach(async () => {
  for (const target of flagged.splice(0)) {
    const moderator = await demoModerator();
    await moderator.post('/moderation/decisions', { ...target, action: 'dismiss' });
  }
});
