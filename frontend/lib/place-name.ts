import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';

/** Many official names start with a serial number that no resident uses: "Wijk 02 Overwhere". */
export function districtOf({ districtName }: Pick<Neighborhood, 'districtName'>): string {
  return districtName.replace(/^Wijk \d+ (?=\p{L}|')/u, '');
}

/** District, municipality and province, which tell namesakes apart. */
export function whereabouts(place: Neighborhood): string {
  const around = [districtOf(place), place.municipality].filter((part) => part !== place.name);
  return [...new Set([...around, place.province])].join(', ');
}
