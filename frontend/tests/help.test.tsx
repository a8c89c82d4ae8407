import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/services/navigation';
import { emptyTown, fill, press, renderApp, resident } from './support/app';
import { startSlowWrite } from './support/slow-write';

const ladder = { type: 'request', category: 'tools', title: 'Ladder wanted' };

test('a post needs a title and a category, shows in its own segment, and can be deleted', async () => {
  await renderApp(await resident({ home: await emptyTown() }), 'help');
  await screen.findByText('Nobody nearby is asking for help right now.');
  await press('New help post');
  await fill('Title', 'Dog');
  await press('Post');
  await screen.findByText('Use at least 5 characters.');
  await screen.findByText('Choose one.');

  await press('Offer help', 'radio');
  await fill('Title', 'Happy to walk your dog');
  await press('Pets', 'radio');
  await press('Post');
  await screen.findByText('Help offered');
  await press('Back');
  await screen.findByRole('button', { name: /Happy to walk your dog/ });
  expect(screen.getByRole('radio', { name: 'Offers' })).toBeChecked();

  await press(/Happy to walk your dog/);
  await press('Delete post');
  await press('Delete');
  await screen.findByText('Nobody nearby is offering help right now.');
});

test('leaving the form while a post is on its way keeps the tabs', async () => {
  await renderApp(await resident({ home: await emptyTown() }), 'help');
  await press('New help post');
  await fill('Title', ladder.title);
  await press('Tools', 'radio');
  const finishWrite = await startSlowWrite(screen.getByRole('button', { name: 'Post' }), 'post');

  await press('Back');
  await press('Discard');
  await finishWrite();
  await screen.findByText(ladder.title);

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
});

test('"I can help" opens a chat under the post, with a first line ready to send', async () => {
  const anna = await resident();
  const post = await anna.post('/help-posts', ladder);
  await renderApp(await resident({ displayName: 'Bram' }), `help/${post.id}`);
  await press('I can help');
  await press('Send');
  await screen.findByText(/· Sent$/);
  expect((await anna.get('/conversations')).items).toMatchObject([
    { contextTitle: ladder.title, lastMessage: { text: 'Hi! I can help you with this.' } },
  ]);
});

test('a post that was closed meanwhile says so, and offers no way to respond', async () => {
  const anna = await resident();
  const post = await anna.post('/help-posts', ladder);
  await renderApp(await resident(), `help/${post.id}`);
  await screen.findByText('Open');
  await anna.patch(`/help-posts/${post.id}`, { status: 'closed' });
  await press('I can help');
  await screen.findByText('This post is no longer open.');
  await screen.findByText('Closed');
  expect(screen.queryByRole('button', { name: 'I can help' })).toBeNull();
});

test('a link that was cut short leads to nothing, and does not blame a form', async () => {
  await renderApp(await resident(), 'help/3f2a9c1e-77');
  await screen.findByText("This has been removed, or isn't visible to you.");
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
