import { profileChange, user } from '@buurtbaken/schemas/users';
import { presentUser, updateProfile } from '../services/accounts/profile.ts';
import type { Routes } from './route.ts';

export const meRoutes: Routes = (api, ctx) => {
  api.get(
    '/me',
    { config: { access: 'account' }, schema: { summary: 'My account', response: { 200: user } } },
    async ({ viewer }) => presentUser(ctx, viewer),
  );

  api.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change my name, home, language or badge',
        body: profileChange,
        response: { 200: user },
      },
    },
    ({ viewer, body }) => updateProfile(ctx, viewer.id, body),
  );
};
