import type { User } from '@buurtbaken/schemas/users';
import { create } from 'zustand';

interface SessionState {
  token: string | null;
  user: User | null;
  /** True when the server, and not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSession = create<SessionState>(() => ({
  token: null,
  user: null,
  hasExpired: false,
}));

/** Merges news about the signed-in user; late news about someone else is dropped. */
export function updateUser(change: Partial<User>): void {
  const { user } = useSession.getState();
  if (!user || (change.id ?? user.id) !== user.id) return;
  const next = { ...user, ...change };
  if (JSON.stringify(next) !== JSON.stringify(user)) useSession.setState({ user: next });
}

/** A user who has finished onboarding. */
export type Resident = User & {
  [Key in 'displayName' | 'neighborhoodId' | 'neighborhood' | 'home']: NonNullable<User[Key]>;
};

export function isResident(user: User | null): user is Resident {
  return Boolean(user?.displayName && user.neighborhood && user.home);
}
