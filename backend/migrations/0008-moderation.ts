export const moderation: readonly string[] = [];
