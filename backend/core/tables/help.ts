import type { HelpCategory, HelpEnding, HelpType } from '@buurtbaken/schemas/help';
import type { Day } from '@buurtbaken/schemas/time';
import type { Generated } from 'kysely';
import type { Visibility } from './platform.ts';

export interface HelpPostsTable {
  id: Generated<string>;
  authorId: string | null;
  neighborhoodId: string | null;
  /** The author's rounded home at the time. Never shown; it places the post in a new region. */
  lat: number;
  lng: number;
  type: HelpType;
  category: HelpCategory;
  title: string;
  description: string;
  needBy: Day | null;
  /** As the author left it. An open post is read as closed once `needBy` has passed. */
  status: Generated<'open' | HelpEnding>;
  visibility: Generated<Visibility>;
  editedAt: Date | null;
  createdAt: Date;
}

export interface HelpTables {
  helpPosts: HelpPostsTable;
}
