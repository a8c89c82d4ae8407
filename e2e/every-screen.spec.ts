import { expectAccessible } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { enlargeText, unfixFontScale } from './support/large-text.ts';
import { layoutFaults } from './support/layout.ts';
import { demoAccountFor, SCREENS, untilLoaded } from './support/screens.ts';

// Dutch has the longer words, and the other specs run in English.
test.use({ locale: 'nl-NL', contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => unfixFontScale(page));
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

/** Checks the screen on a common phone, and then on the smallest one, dark and with large text. */
async function expectUsable(page) {
  await untilLoaded(page);
  await expectAccessible(page);
  await expect.poll(() => layoutFaults(page)).toEqual([]);

  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await enlargeText(page);
  await expect.poll(() => layoutFaults(page)).toEqual([]);
  await expectAccessible(page);
}

// One sign-in per account, since an address gets only a few codes an hour.
const sessions = new Map();

async function openScreen(name, { resident, open }) {
  const email = demoAccountFor(name);
  if (!sessions.has(email)) sessions.set(email, await resident({ email, language: 'nl' }));
  return open(sessions.get(email), await SCREENS[name](sessions.get(email)));
}

for (const name of Object.keys(SCREENS)) {
  test(`${name} is accessible and cuts nothing off`, async ({ resident, open }) => {
    await expectUsable(await openScreen(name, { resident, open }));
  });
}

for (const [kind, screen, opener] of [
  ['question', 'Chat', /blokkeren$/],
  ['sheet', 'HelpDetail', 'Rapporteren'],
]) {
  test(`A ${kind} is accessible and cuts nothing off`, async ({ resident, open }) => {
    const page = await openScreen(screen, { resident, open });
    await page.getByRole('button', { name: opener }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectUsable(page);
  });
}

test('Welcome is accessible and cuts nothing off', async ({ page }) => {
  await page.goto('/app/');
  await expectUsable(page);
});

test('Onboarding is accessible and cuts nothing off', async ({ resident, open }) => {
  await expectUsable(await open(await resident({ email: 'nieuw@example.test', language: 'nl' })));
});
