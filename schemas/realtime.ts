import type { ChatClientEvents, ChatServerEvents } from './chat-live.ts';
import type { ErrorBody } from './errors.ts';
import type { ReportServerEvents } from './reports-live.ts';

export interface ServerEvents extends ReportServerEvents, ChatServerEvents {
  /** The user's role, suspension, subscription or home changed. */
  'account:changed': () => void;
  /** An event was hidden, with all its dates. */
  'event:removed': (removal: { seriesId: string }) => void;
  /** The user blocked or unblocked someone, perhaps on another device. */
  'blocks:changed': (change: { isBlocked: boolean }) => void;
  /** A help post nearby was hidden, restored or deleted. */
  'help:changed': (post: { id: string }) => void;
}

export type ClientEvents = ChatClientEvents;

/** The server's answer to every event that a client sends. */
export type Acknowledgement<Result> =
  { ok: true; result: Result } | { ok: false; error: ErrorBody };
