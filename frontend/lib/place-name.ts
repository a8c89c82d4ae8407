import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';

/** District, municipality and province, which tell namesakes apart. */
export function whereabouts({ name, districtName, municipality, province }: Neighborhood): string {
  const around = [districtName, municipality].filter((part) => part !== name);
  return [...new Set([...around, province])].join(', ');
}
