export const feedback: readonly string[] = [];
