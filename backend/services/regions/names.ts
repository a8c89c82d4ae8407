import { searchForm } from '@buurtbaken/schemas/text';

/** Places that go by more than one name, in search form. */
const SYNONYMS: readonly (readonly string[])[] = [
  ['s gravenhage', 'den haag', 'the hague'],
  ['s hertogenbosch', 'den bosch'],
  ['fryslan', 'friesland'],
];

/**
 * The search forms that a name answers to. CBS tells namesakes apart as in "Bergen (NH.)", and
 * numbers districts as in "Wijk 01 Oost".
 */
export function nameForms(name: string): string[] {
  const bare = searchForm(name.replace(/ \([^()]*\)$/, '').replace(/^Wijk \d+ /, ''));
  const forms = SYNONYMS.find((names) => names.includes(bare)) ?? [bare];
  return [...new Set([...forms, searchForm(name)])];
}

export const answersTo = (name: string, typed: string): boolean =>
  nameForms(name).includes(searchForm(typed));
