import type { Flag, ModerationAction, Target, UndoAction } from '@buurtbaken/schemas/moderation';
import type { Generated } from 'kysely';

/** A copy of one version of flagged content. It holds its photos as holder type `flag`. */
interface EvidenceTable extends Target {
  id: Generated<string>;
  /** Changes with each edit of the content. */
  revision: string;
  authorId: string | null;
  title: string | null;
  text: string;
  createdAt: Date;
}

interface FlagsTable extends Target {
  id: Generated<string>;
  evidenceId: string;
  reporterId: string | null;
  reason: string;
  status: Generated<Flag['status']>;
  createdAt: Date;
  decidedAt: Date | null;
}

interface DecisionsTable extends Target {
  id: Generated<string>;
  /** The version that was judged. */
  revision: string;
  action: ModerationAction | UndoAction;
  /** The decision that a `restore` or `lift` takes back. */
  undoes: string | null;
  moderatorId: string | null;
  authorId: string | null;
  createdAt: Date;
}

export interface ModerationTables {
  evidence: EvidenceTable;
  flags: FlagsTable;
  decisions: DecisionsTable;
}
