export const game: readonly string[] = [];
