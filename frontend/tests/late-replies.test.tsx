import { act, screen } from '@testing-library/react-native';
import { organize } from '../../backend/tests/events/remote-events.ts';
import { navigationRef } from '@/services/navigation';
import { fill, press, renderApp, resident } from './support/app';
import { postReport } from './support/reports';
import { startSlowWrite } from './support/slow-write';

/** Each brings the app to the last tap of a write that ends by leaving its screen. */
const WRITES = {
  'a new report': {
    method: 'post',
    last: 'Post report',
    done: 'Your report is on the map.',
    async prepare(anna) {
      await renderApp(anna, 'reports/new');
      await press(/^Traffic/);
      await fill('Title', 'Van on the pavement');
    },
  },
  'an edited report': {
    method: 'patch',
    last: 'Save',
    done: 'Your report has been updated.',
    prepare: async (anna) => renderApp(anna, `reports/${(await postReport(anna)).id}/edit`),
  },
  'a deleted report': {
    method: 'delete',
    last: 'Delete',
    done: 'Your report has been deleted.',
    async prepare(anna) {
      await renderApp(anna, `reports/${(await postReport(anna)).id}`);
      await press('Delete');
      await screen.findByText('Delete this report?');
    },
  },
  'a new event': {
    method: 'post',
    last: 'Publish event',
    done: 'Your event is published.',
    async prepare(anna) {
      await renderApp(anna, 'events/new');
      await fill('Title', 'Straatfeest');
      await fill('Place', 'Dorpsstraat');
    },
  },
  'an edited event': {
    method: 'patch',
    last: 'Save',
    done: 'Your changes have been saved.',
    prepare: async (anna) => renderApp(anna, `events/${(await organize(anna)).id}/edit`),
  },
  'a block': {
    method: 'put',
    last: 'Block',
    done: "You've blocked Bram.",
    async prepare(anna) {
      const report = await postReport(await resident({ displayName: 'Bram' }));
      const context = { contextType: 'report', contextId: report.id };
      await renderApp(anna, `chats/${(await anna.post('/conversations', context)).id}`);
      await press('Block Bram');
    },
  },
  'a move': {
    method: 'patch',
    last: 'Yes, I live here',
    done: /^Your neighbourhood is now/,
    async prepare(anna) {
      await renderApp(anna, 'profile/home');
      await press(/Look around/);
    },
  },
};

test.each(Object.entries(WRITES))(
  'the slow reply to %s leaves alone the screen that was opened meanwhile',
  async (_name, { method, prepare, last, done }) => {
    await prepare(await resident());
    const button = (await screen.findAllByRole('button', { name: last })).at(-1);
    const finishWrite = await startSlowWrite(button, method);

    await act(() => navigationRef.goBack());
    await press(/^Alerts/);
    await finishWrite();
    await screen.findByText(done);

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Alerts']);
  },
);
