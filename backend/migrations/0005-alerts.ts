export const alerts: readonly string[] = [];
