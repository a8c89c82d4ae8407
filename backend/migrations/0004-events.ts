export const events: readonly string[] = [];
