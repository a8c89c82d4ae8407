import { useConnectivity } from '@/store/connectivity';
import { checkConnection, reachServer } from './connectivity';

function whenBackOnline(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useConnectivity.subscribe(({ isOnline }) => {
      if (!isOnline) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Ends a session on the server, now or once that can be reached. The token waits in memory only:
 * stored, it would leave the account open to the next user of a device that was signed out.
 */
export async function revokeToken(token: string): Promise<void> {
  const request = { method: 'POST', headers: { authorization: `Bearer ${token}` } };
  for (;;) {
    const response = await reachServer('/auth/sign-out', request);
    if (response?.ok || response?.status === 401) return;
    void checkConnection();
    await whenBackOnline();
  }
}
