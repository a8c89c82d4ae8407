import { uuid } from 'expo';

/** The id of a new post, made here so that sending it twice creates it once. */
export function newId(): string {
  return uuid.v4();
}
