import * as z from 'zod';
import { id, list, moderationState } from './common.ts';
import { photo } from './photos.ts';
import { paragraph } from './text.ts';
import { person } from './users.ts';

export const FLAGS_PER_HOUR = 20;
export const FLAG_REASON_LENGTH = { min: 1, max: 300 } as const;
/** How long the copy of flagged content is kept after the decision on it. */
export const EVIDENCE_DAYS = 90;

const targetType = z.enum(['report', 'help', 'event', 'message']);
export type TargetType = z.infer<typeof targetType>;

const target = z.object({ targetType, targetId: id });
export type Target = z.infer<typeof target>;

export const newFlag = target.extend({ id: id.optional(), reason: paragraph(FLAG_REASON_LENGTH) });
export type NewFlag = z.infer<typeof newFlag>;

export const flag = z.object({
  id: z.string(),
  targetType,
  targetId: z.string(),
  reporterId: z.string().nullable(),
  reason: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: z.string(),
});
export type Flag = z.infer<typeof flag>;

/** The content as it was when flagged, with the open flags on that version. */
const flaggedVersion = z.object({
  id: z.string(),
  title: z.string().nullable(),
  text: z.string(),
  photos: z.array(photo),
  flags: z.array(
    flag.pick({ id: true, reason: true, createdAt: true }).extend({ reporter: person.nullable() }),
  ),
});
export type FlaggedVersion = z.infer<typeof flaggedVersion>;

const queueItem = z.object({
  targetType,
  targetId: z.string(),
  author: person.nullable(),
  state: z.enum([...moderationState.options, 'deleted']),
  /** True where the content has changed since its last flag. */
  editedSince: z.boolean(),
  /** Oldest first. There are several where it was edited between flags. */
  versions: z.array(flaggedVersion),
  firstFlaggedAt: z.string(),
});
export type QueueItem = z.infer<typeof queueItem>;

export const queue = list(queueItem);

/** `suspend` hides the content and suspends its author. */
const moderationAction = z.enum(['hide', 'dismiss', 'suspend']);
export type ModerationAction = z.infer<typeof moderationAction>;

export const newDecision = target.extend({ id: id.optional(), action: moderationAction });
export type NewDecision = z.infer<typeof newDecision>;

export const decision = z.object({
  id: z.string(),
  targetType,
  targetId: z.string(),
  action: moderationAction,
  moderatorId: z.string().nullable(),
  createdAt: z.string(),
});
export type Decision = z.infer<typeof decision>;

/** `restore` shows hidden content again; `lift` ends a suspension. Neither implies the other. */
const undoAction = z.enum(['restore', 'lift']);
export type UndoAction = z.infer<typeof undoAction>;

export const undoRequest = z.object({ action: undoAction });

/** A `hide` or `suspend`, with the version that was judged. */
const pastDecision = decision.extend({
  action: moderationAction.exclude(['dismiss']),
  moderator: person.nullable(),
  author: person.nullable(),
  state: queueItem.shape.state,
  version: flaggedVersion,
  /** What can still be taken back. */
  undoable: z.array(undoAction),
});
export type PastDecision = z.infer<typeof pastDecision>;

export const pastDecisions = list(pastDecision);
