import { session, type CodeVerification } from '@buurtbaken/schemas/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, noContent } from '@/services/api';
import { forgetOpeningLink } from '@/services/opening-link';
import { revokeToken } from '@/services/revoke-token';
import { endSession, startSession } from '@/services/session';
import { currentLanguage } from '@/store/language';
import { useSession } from '@/store/session';
import { showError } from '@/store/toast';

export function requestCode(email: string): Promise<void> {
  return api.post('/auth/code', noContent, { email, language: currentLanguage() });
}

export async function signIn(verification: CodeVerification): Promise<void> {
  await startSession(await api.post('/auth/verify', session, verification));
}

/** Signing out of this device works offline too; signing out everywhere needs the server. */
export function useSignOut(): UseMutationResult<void, Error, 'here' | 'everywhere'> {
  return useMutation({
    async mutationFn(scope) {
      const { token } = useSession.getState();
      if (scope === 'everywhere') await api.post('/auth/sign-out-everywhere', noContent);
      else if (token) void revokeToken(token);
      await endSession();
      forgetOpeningLink();
    },
    onError: showError,
  });
}
