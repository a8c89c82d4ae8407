import * as z from 'zod';
import { problem } from './errors.ts';
import { point } from './geo.ts';

export const PROVINCES = [
  'Drenthe',
  'Flevoland',
  'Fryslân',
  'Gelderland',
  'Groningen',
  'Limburg',
  'Noord-Brabant',
  'Noord-Holland',
  'Overijssel',
  'Utrecht',
  'Zeeland',
  'Zuid-Holland',
] as const;
export const province = z.enum(PROVINCES);
export type Province = z.infer<typeof province>;

export const newsCoverage = z.enum(['full', 'partial']);
export type NewsCoverage = z.infer<typeof newsCoverage>;

const PARTLY_COVERED: readonly Province[] = ['Drenthe', 'Limburg', 'Zeeland'];

export function newsCoverageOf(name: Province): NewsCoverage {
  return PARTLY_COVERED.includes(name) ? 'partial' : 'full';
}

export const neighborhoodId = z.string().regex(/^[\w-]{1,40}$/);

export const neighborhood = z.object({
  id: z.string(),
  name: z.string(),
  districtName: z.string(),
  /** Unlike its name, a municipality's id is unique: there are two called Bergen. */
  municipalityId: z.string(),
  municipality: z.string(),
  province,
  newsCoverage,
  center: point,
  /** True in the fictional sample town. */
  isSample: z.boolean(),
});
export type Neighborhood = z.infer<typeof neighborhood>;

/** A Dutch postcode as "3511 AB". None starts with 0 or ends in SA, SD or SS. */
export const postcode = z
  .string()
  .overwrite((value) => value.replace(/\s/g, '').toUpperCase().replace(/^.{4}/, '$& '))
  .refine((value) => /^[1-9]\d{3} (?!S[ADS])[A-Z]{2}$/.test(value), {
    ...problem('postcode_format'),
    message: 'a postcode is four digits and two letters, such as 1234 AB',
  });
