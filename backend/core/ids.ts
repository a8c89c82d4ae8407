import { hash } from 'node:crypto';

/** The same UUID for the same name, so that work done twice finds its earlier rows. */
export function idFromName(name: string): string {
  return hash('sha256', name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
