import * as z from 'zod';

export const REPORT_CATEGORIES = [
  'suspicious',
  'fire',
  'nuisance',
  'burglary',
  'traffic',
  'lost_found',
  'other',
] as const;
export const reportCategory = z.enum(REPORT_CATEGORIES);
export type ReportCategory = z.infer<typeof reportCategory>;

const KINDS = {
  suspicious: ['behavior', 'vehicle', 'doorstep_scam', 'dealing'],
  fire: ['building_fire', 'vehicle_fire', 'outdoor_fire', 'smoke'],
  nuisance: ['noise', 'litter', 'vandalism', 'fireworks', 'smell', 'animals'],
  burglary: ['home', 'attempt', 'shed', 'car', 'bicycle'],
  traffic: ['accident', 'speeding', 'parking', 'obstruction', 'slippery'],
  lost_found: ['lost', 'found', 'lost_pet', 'found_pet'],
  other: ['lighting', 'outage', 'flooding', 'storm_damage'],
} as const satisfies Record<ReportCategory, readonly string[]>;

export const reportKind = z.enum(Object.values(KINDS).flat());
export type ReportKind = z.infer<typeof reportKind>;

export function kindsOf(category: ReportCategory): readonly ReportKind[] {
  return KINDS[category];
}

/** Whether the author may say that 112 was called, and readers are pointed to it. */
export function isEmergencyCategory(category: ReportCategory): boolean {
  return category === 'fire' || category === 'burglary' || category === 'suspicious';
}

/** The pin of a burglary is someone's home. */
export function isApproximateByDefault(category: ReportCategory): boolean {
  return category === 'burglary';
}
