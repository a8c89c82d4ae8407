import { list } from './common.ts';
import { person } from './users.ts';

/** A user's blocks are read on each of their requests, which is why there is a limit. */
export const BLOCKS_PER_USER = 500;

export const blockedPeople = list(person);
