import { accounts } from './0001-accounts.ts';
import { platform } from './0002-platform.ts';
import { reports } from './0003-reports.ts';
import { events } from './0004-events.ts';
import { alerts } from './0005-alerts.ts';
import { help } from './0006-help.ts';
import { chat } from './0007-chat.ts';
import { moderation } from './0008-moderation.ts';
import { news } from './0009-news.ts';
import { game } from './0010-game.ts';
import { feedback } from './0011-feedback.ts';
import { sessionRenewal } from './0012-session-renewal.ts';
import { eventLists } from './0013-event-lists.ts';
import { undoingDecisions } from './0014-undoing-decisions.ts';
import { backupCodes } from './0015-backup-codes.ts';

/** SQL statements, one per string. A released migration never changes: add a new one. */
export const migrations: Record<string, readonly string[]> = {
  '0001-accounts': accounts,
  '0002-platform': platform,
  '0003-reports': reports,
  '0004-events': events,
  '0005-alerts': alerts,
  '0006-help': help,
  '0007-chat': chat,
  '0008-moderation': moderation,
  '0009-news': news,
  '0010-game': game,
  '0011-feedback': feedback,
  '0012-session-renewal': sessionRenewal,
  '0013-event-lists': eventLists,
  '0014-undoing-decisions': undoingDecisions,
  '0015-backup-codes': backupCodes,
};
