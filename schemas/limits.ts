/** The spec's limits. Limits beyond the spec stand beside the schema of their feature. */

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;
export const TITLE_LENGTH = { min: 5, max: 80 } as const;
export const DESCRIPTION_LENGTH = { min: 0, max: 1000 } as const;
export const MESSAGE_LENGTH = { min: 1, max: 2000 } as const;
export const SIGN_IN_CODE_DIGITS = 6;

export const PHOTOS_PER_REPORT = 3;
export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;

export const VISIBLE_RADIUS_METERS = 5000;
export const ALERT_RADIUS_METERS = { free: 1000, subscriber: 3000 } as const;
export const REPORTS_PER_HOUR = 5;
export const REPORT_RANGE_HOURS = { '24h': 24, '7d': 168 } as const;
export const RESOLVED_ON_MAP_HOURS = 24;

export const ACTIVE_EVENT_LIMIT = { free: 2, subscriber: 10 } as const;

export const GAME_WORD_LENGTH = 5;
export const GAME_MAX_GUESSES = 6;

export const FLAGS_TO_HIDE = 3;
export const SUSPENSION_DAYS = 7;
export const READ_TIMEOUT_MS = 10_000;
