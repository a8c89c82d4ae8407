import { expect } from '@playwright/test';
import { postReport } from './reports.ts';

const firstOf = async (user, list) => (await user.get(list)).items[0].id;

async function ownReport(user) {
  return (await postReport(user, user.neighborhood.center)).id;
}

async function ownEvent(user) {
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  await user.post('/subscription');
  const { id } = await user.post('/events', {
    title: 'Buurtborrel',
    description: 'Neem iets lekkers mee.',
    place: 'Het plein',
    scope: 'local',
    startsAt: inDays(3),
    endsAt: inDays(3.1),
  });
  await user.delete('/subscription');
  return id;
}

/** The link of every screen, as the demo town's resident or moderator would open it. */
export const SCREENS = {
  Map: () => '',
  NewReport: () => 'reports/new',
  ReportDetail: async (user) => `reports/${await firstOf(user, '/reports?range=7d')}`,
  EditReport: async (user) => `reports/${await ownReport(user)}/edit`,
  Alerts: () => 'alerts',
  Events: () => 'events',
  EventDetail: async (user) => `events/${await firstOf(user, '/events')}`,
  NewEvent: () => 'events/new',
  EditEvent: async (user) => `events/${await ownEvent(user)}/edit`,
  MyEvents: () => 'events/mine',
  Help: () => 'help',
  HelpDetail: async (user) => `help/${await firstOf(user, '/help-posts')}`,
  NewHelpPost: () => 'help/new',
  Chats: () => 'chats',
  Chat: async (user) => `chats/${await firstOf(user, '/conversations')}`,
  BlockedUsers: () => 'blocked',
  News: () => 'news',
  Game: () => 'game',
  Profile: () => 'profile',
  ChangeHome: () => 'profile/home',
  NotificationSettings: () => 'profile/notifications',
  Subscription: () => 'subscription',
  Feedback: () => 'feedback',
  MyData: () => 'my-data',
  About: () => 'about',
  Moderation: () => 'moderation',
};

export const demoAccountFor = (screen) =>
  screen === 'Moderation' ? 'moderator@example.test' : 'resident@example.test';

export async function untilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Laden|Loading)/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}
