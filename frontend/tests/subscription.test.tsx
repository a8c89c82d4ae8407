import { act, screen } from '@testing-library/react-native';
import { updateUser } from '@/store/session';
import { press, renderApp, resident } from './support/app';

it('shows the price and subscribes', async () => {
  const anna = await resident();
  await renderApp(anna, 'subscription');
  await screen.findByText('€2.99 for 30 days');
  await press('Subscribe');

  await screen.findByText("You're a subscriber");
  await screen.findByRole('button', { name: 'Continue' });
  expect((await anna.get('/me')).isSubscriber).toBe(true);
});

it('restores nothing to someone who never bought', async () => {
  const anna = await resident();
  await renderApp(anna, 'subscription');
  await press('Restore purchase');

  await screen.findByText('This account has no current subscription.');
  expect((await anna.get('/me')).isSubscriber).toBe(false);
});

it('brings ads back when the subscription runs out', async () => {
  await renderApp(await resident({ subscriber: true }), 'events');
  await screen.findByText('Nothing planned yet');
  expect(screen.queryByText('Advertisement')).toBeNull();

  await act(async () => updateUser({ subscriptionExpiresAt: '2020-01-01T00:00:00Z' }));
  expect(screen.getByText('Advertisement')).toBeOnTheScreen();
});
