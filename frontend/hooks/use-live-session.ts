import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '@/services/query-client';
import { keepConnected } from '@/services/socket';
import { useConnectivity } from '@/store/connectivity';
import { useLanguage } from '@/store/language';
import { updateUser, useSession } from '@/store/session';
import { refreshMe, saveProfile } from './use-me';
import { useCatchUp, useSocketEvent } from './use-socket';

/** The cached user will do until the next chance; a 401 has already ended the session. */
const checkAccount = (): void => void refreshMe().catch(() => undefined);

function refreshWhenBackOnline(): () => void {
  return useConnectivity.subscribe(({ isOnline }) => {
    if (isOnline) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  });
}

/** Resetting these would take controls from under the user's finger, for no new answer. */
const SAME_AT_EVERY_HOME: unknown[] = ['region', 'server-info', 'places', 'location-permission'];

/** What was fetched for the old home no longer applies. */
function refreshAfterMoving(): () => void {
  return useSession.subscribe(({ user }, previous) => {
    const hasMoved = JSON.stringify(user?.home) !== JSON.stringify(previous.user?.home);
    if (!user || !hasMoved) return;
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => !SAME_AT_EVERY_HOME.includes(queryKey[0]),
    });
  });
}

function refreshInForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

function forgetPhotosIfSignedOut(): void {
  if (!useSession.getState().user) void Image.clearDiskCache();
}

/** The server writes its mail in the language that the app was last used in. */
function useLanguageOnServer(): void {
  const language = useLanguage();
  useEffect(() => {
    if (useSession.getState().user?.language === language) return;
    saveProfile({ language }).then(
      ({ id }) => updateUser({ id, language }),
      // It is tried again at the next start.
      () => undefined,
    );
  }, [language]);
}

/** Keeps the socket, the user and the cache up to date while a resident is signed in. */
export function useLiveSession(): void {
  useSocketEvent('account:changed', checkAccount);
  useCatchUp(checkAccount);
  useLanguageOnServer();
  useEffect(() => keepConnected(checkAccount), []);
  useEffect(() => refreshWhenBackOnline(), []);
  useEffect(() => refreshAfterMoving(), []);
  useEffect(() => refreshInForeground(), []);
  useEffect(() => forgetPhotosIfSignedOut, []);
}
