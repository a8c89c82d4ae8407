import type { ModerationState } from '@buurtbaken/schemas/common';
import type { Generated } from 'kysely';

/** The column that every kind of post has. A deleted post leaves a row without content. */
export type Visibility = ModerationState | 'deleted';

export interface PhotosTable {
  id: Generated<string>;
  ownerId: string | null;
  /** Both are null until the photo is attached. */
  holderType: 'report' | 'event' | 'feedback' | 'flag' | null;
  holderId: string | null;
  position: Generated<number>;
  withheld: Generated<boolean>;
  createdAt: Date;
}

export interface PlatformTables {
  serverState: { key: string; value: string };
  rateLimits: { key: string; uses: number; resetsAt: Date };
  photos: PhotosTable;
}
