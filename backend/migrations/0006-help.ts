export const help: readonly string[] = [];
