import type { Badge, Language, User } from '@buurtbaken/schemas/users';
import type { Generated } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  email: string;
  displayName: string | null;
  role: Generated<User['role']>;
  language: Generated<Language>;
  neighborhoodId: string | null;
  /** Rounded to about 100 m before it is stored. */
  homeLat: number | null;
  homeLng: number | null;
  postcode: string | null;
  badge: Badge | null;
  subscriptionExpiresAt: Date | null;
  suspendedUntil: Date | null;
  deletionRequestedAt: Date | null;
  createdAt: Date;
}

export interface CodesTable {
  emailHash: string;
  codeHash: string;
  language: Language;
  expiresAt: Date;
}

export interface AccountTables {
  users: UsersTable;
  sessions: { tokenHash: string; userId: string; startedAt: Date; expiresAt: Date };
  signInCodes: CodesTable & { tries: number };
  backupCodes: CodesTable;
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
