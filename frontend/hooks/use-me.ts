import { user, type ProfileChange, type User } from '@buurtbaken/schemas/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { isResident, updateUser, useSession, type Resident } from '@/store/session';
import { useNow } from './use-now';

/** The signed-in resident. Every screen behind onboarding has one. */
export function useMe(): Resident {
  const me = useSession((session) => session.user);
  if (!isResident(me)) throw new Error('useMe is for screens behind onboarding');
  return me;
}

/** The end of the user's suspension, or null when they may post. */
export function useSuspendedUntil(): string | null {
  const until = useSession((session) => session.user?.suspendedUntil);
  const now = useNow();
  return until && new Date(until) > now ? until : null;
}

/** Reads the user again, after something that changed them on the server. */
export async function refreshMe(): Promise<User> {
  const me = await api.get('/me', user);
  updateUser(me);
  return me;
}

export function saveProfile(change: ProfileChange): Promise<User> {
  return api.patch('/me', user, change);
}

export function useChangeProfile(): UseMutationResult<User, Error, ProfileChange> {
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: (me) => updateUser(me),
  });
}
