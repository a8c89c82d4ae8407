import { account } from '@/app/account/routes';
import { alerts } from '@/app/alerts/routes';
import { chat } from '@/app/chat/routes';
import { events } from '@/app/events/routes';
import { feedback } from '@/app/feedback/routes';
import { game } from '@/app/game/routes';
import { help } from '@/app/help/routes';
import { moderation } from '@/app/moderation/routes';
import { news } from '@/app/news/routes';
import { privacy } from '@/app/privacy/routes';
import { reports } from '@/app/reports/routes';
import { subscription } from '@/app/subscription/routes';
import type { StackParams, TabParams } from '@/lib/routes';
import type { Feature, Preloadable } from './feature';

const FEATURES: Feature[] = [
  reports,
  events,
  alerts,
  account,
  chat,
  help,
  news,
  game,
  subscription,
  moderation,
  feedback,
  privacy,
];

const TAB_BAR = [
  { name: 'Map', path: '', icon: 'map' },
  { name: 'Events', path: 'events', icon: 'calendar' },
  { name: 'Help', path: 'help', icon: 'heart' },
  { name: 'News', path: 'news', icon: 'file-text' },
  { name: 'Game', path: 'game', icon: 'grid' },
] as const satisfies { name: keyof TabParams; path: string; icon: string }[];

export const TABS = TAB_BAR.flatMap((tab) =>
  FEATURES.flatMap(({ tabs }) => tabs?.[tab.name] ?? []).map((screen) => ({ ...tab, screen })),
);

export const SCREENS = FEATURES.flatMap(({ screens = {} }) =>
  Object.entries(screens).map(([name, { path, parse, screen }]) => ({
    name: name as keyof StackParams,
    path,
    parse,
    screen: screen as Preloadable<object>,
  })),
);

export const LISTENERS = FEATURES.flatMap(({ Listener }) => Listener ?? []);
