import type * as native from './offline-tiles';

/** A browser keeps the tiles that it has shown in its own cache. */
export const storeTilesAround: typeof native.storeTilesAround = () => Promise.resolve();
