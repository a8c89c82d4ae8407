import {
  alertInbox,
  alertsRead,
  notificationSettings,
  notificationSettingsChange,
  unreadAlerts,
} from '@buurtbaken/schemas/alerts';
import { pageQuery } from '@buurtbaken/schemas/common';
import { countUnread, listAlerts, markRead } from '../services/alerts/inbox.ts';
import { changeSettings, readSettings } from '../services/alerts/settings.ts';
import type { Routes } from './route.ts';

export const alertRoutes: Routes = (api, ctx) => {
  api.get(
    '/alerts',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'My alerts, newest first',
        querystring: pageQuery,
        response: { 200: alertInbox },
      },
    },
    ({ resident, query }) => listAlerts(ctx, resident, query),
  );

  api.get(
    '/alerts/unread',
    {
      config: { access: 'resident' },
      schema: { summary: 'How many of my alerts are unread', response: { 200: unreadAlerts } },
    },
    ({ resident }) => countUnread(ctx, resident),
  );

  api.post(
    '/alerts/read',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'Mark some or all of my alerts as read',
        body: alertsRead,
        response: { 200: unreadAlerts },
      },
    },
    ({ resident, body }) => markRead(ctx, resident, body),
  );

  api.get(
    '/me/notification-settings',
    {
      config: { access: 'account' },
      schema: { summary: 'My notification settings', response: { 200: notificationSettings } },
    },
    ({ viewer }) => readSettings(ctx, viewer.id),
  );

  api.patch(
    '/me/notification-settings',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change my alert categories or quiet hours',
        body: notificationSettingsChange,
        response: { 200: notificationSettings },
      },
    },
    ({ viewer, body }) => changeSettings(ctx, viewer.id, body),
  );
};
