import type { AccountTables } from './accounts.ts';
import type { PlatformTables } from './platform.ts';
import type { ReportTables } from './reports.ts';
import type { EventTables } from './events.ts';
import type { AlertTables } from './alerts.ts';
import type { HelpTables } from './help.ts';
import type { ChatTables } from './chat.ts';
import type { ModerationTables } from './moderation.ts';
import type { NewsTables } from './news.ts';
import type { GameTables } from './game.ts';
import type { FeedbackTables } from './feedback.ts';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables
  extends
    AccountTables,
    PlatformTables,
    ReportTables,
    EventTables,
    AlertTables,
    HelpTables,
    ChatTables,
    ModerationTables,
    NewsTables,
    GameTables,
    FeedbackTables {}
