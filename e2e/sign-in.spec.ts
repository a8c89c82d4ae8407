import { printedCode } from '../backend/tests/support/remote-client.ts';
import { freshEmail } from '../backend/tests/support/remote-residents.ts';
import { button, expectAccessible } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(page.getByText('Enter your code')).toBeVisible();
}

async function signIn(page, server, email) {
  await askForCode(page, email);
  await page.getByLabel('Code').fill(await printedCode(server, email));
  await button(page, 'Sign in').click();
}

async function startOnboarding(page, server) {
  await page.goto('/');
  await signIn(page, server, freshEmail());
  await page.getByLabel('Display name').fill('Anna');
  await button(page, 'Continue').click();
  await expect(page.getByText('Where do you live?')).toBeVisible();
}

async function finishOnboarding(page) {
  await button(page, 'Yes, I live here').click();
  await button(page, 'Not now').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
}

test('a wrong address and a wrong code are explained, and what was typed stays', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill('anna');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue('anna');
  await expectAccessible(page);

  await askForCode(page, ' Anna@Example.test ');
  const code = await printedCode(server, 'anna@example.test');
  await page.getByLabel('Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.keyboard.press('Enter');
  await expect(page.getByText("What's your name?")).toBeVisible();
});

test('with location permission, the home is found and can be edited', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.0907, longitude: 5.1214 });
  await startOnboarding(page, server);
  await expectAccessible(page);
  await button(page, 'Use current location').click();
  await expect(page.getByRole('heading', { name: 'Utrecht' })).toBeVisible();

  await button(page, 'Choose another place').click();
  await page.getByRole('searchbox').fill('den haag');
  await page
    .getByRole('button', { name: /Zuid-Holland/ })
    .first()
    .click();
  await finishOnboarding(page);
  await expect(page.getByText(/Den Haag|Gravenhage/).first()).toBeVisible();
});

test('without location permission, a postcode and a place give the home', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  await startOnboarding(page, server);
  await expect(button(page, 'Use current location')).toBeHidden();
  await button(page, 'Enter a postcode').click();
  await page.getByLabel('Postcode').fill('3511 SS');
  await button(page, 'Continue').click();
  await expect(page.getByText('A postcode has 4 digits and 2 letters')).toBeVisible();

  await page.getByLabel('Postcode').fill(' 3511ab ');
  await button(page, 'Continue').click();
  await expect(page.getByText('Which place?')).toBeVisible();
  await page.getByRole('button', { name: /^Utrecht/ }).click();
  await finishOnboarding(page);
});

test('a location abroad is refused, and the sample town is on offer', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.86, longitude: 2.35 });
  await startOnboarding(page, server);
  await button(page, 'Use current location').click();
  await expect(page.getByText('This place is outside the Netherlands.')).toBeVisible();

  await page.getByRole('button', { name: /Look around Voorbeeldam/ }).click();
  await finishOnboarding(page);
  await page.reload();
  await expect(page.getByText('Binnenstad').first()).toBeVisible();
});
