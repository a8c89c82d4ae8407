import { user as userSchema, type Session } from '@buurtbaken/schemas/users';
import { useConfirmation } from '@/store/confirmation';
import { reloadUserStores } from '@/store/create-user-store';
import { useLanguageChoice } from '@/store/language';
import { useSession } from '@/store/session';
import { queryClient } from './query-client';
import { restoreQueries } from './query-persistence';
import { forgetSavedFiles } from './save-file';
import { tokenStore } from './token-store';
import { userStorage } from './user-storage';

const USER_KEY = 'me';

useSession.subscribe(({ user }) => {
  if (user) userStorage.setItem(USER_KEY, JSON.stringify(user));
});

/** Picks up the last session from the device, so that the app opens without a network. */
export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([
    tokenStore.read(),
    userStorage.open(),
    useLanguageChoice.persist.rehydrate(),
  ]);
  if (!token) return;
  const user = userSchema.safeParse(JSON.parse(userStorage.getItem(USER_KEY) ?? 'null')).data;
  if (!user) return;
  reloadUserStores();
  restoreQueries();
  useSession.setState({ token, user });
}

export async function startSession({ token, user }: Session): Promise<void> {
  await userStorage.wipe();
  queryClient.clear();
  await Promise.all([tokenStore.write(token), userStorage.open()]);
  reloadUserStores();
  useSession.setState({ token, user, hasExpired: false });
}

/** Forgets the user on this device, with every cached list, draft and copy of their data. */
export async function endSession({ hasExpired = false } = {}): Promise<void> {
  useSession.setState({ token: null, user: null, hasExpired });
  useConfirmation.getState().question?.answer(false);
  await Promise.all([tokenStore.clear(), userStorage.wipe()]);
  queryClient.clear();
  reloadUserStores();
  forgetSavedFiles();
}
