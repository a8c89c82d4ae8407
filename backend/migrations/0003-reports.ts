export const reports: readonly string[] = [];
