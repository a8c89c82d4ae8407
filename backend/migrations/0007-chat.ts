export const chat: readonly string[] = [];
