import { authRoutes } from './auth.ts';
import { meRoutes } from './me.ts';
import { photoRoutes } from './photos.ts';
import { statusRoutes } from './status.ts';
import type { Routes } from './route.ts';
import { regionRoutes } from './regions.ts';
import { reportRoutes } from './reports.ts';
import { alertRoutes } from './alerts.ts';
import { eventRoutes } from './events.ts';
import { subscriptionRoutes } from './subscription.ts';
import { helpRoutes } from './help.ts';
import { chatRoutes } from './chat.ts';
import { blockRoutes } from './blocks.ts';
import { moderationRoutes } from './moderation.ts';
import { newsRoutes } from './news.ts';
import { gameRoutes } from './game.ts';
import { feedbackRoutes } from './feedback.ts';
import { privacyRoutes } from './privacy.ts';

export const allRoutes: readonly Routes[] = [
  statusRoutes,
  authRoutes,
  meRoutes,
  photoRoutes,
  regionRoutes,
  reportRoutes,
  alertRoutes,
  eventRoutes,
  subscriptionRoutes,
  helpRoutes,
  chatRoutes,
  blockRoutes,
  moderationRoutes,
  newsRoutes,
  gameRoutes,
  feedbackRoutes,
  privacyRoutes,
];
