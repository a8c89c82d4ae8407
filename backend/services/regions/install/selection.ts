import { OperatorError } from '../../../core/errors.ts';
import { answersTo } from '../names.ts';
import { type Area, provinceNamed } from './neighborhoods.ts';

export interface Selection {
  municipalities: readonly string[];
  provinces: readonly string[];
}

function areasOfMunicipality(areas: readonly Area[], name: string): Area[] {
  const matches = [...Map.groupBy(areas, (area) => area.neighborhood.municipalityId)].filter(
    ([code, [first]]) =>
      answersTo(code, name) || answersTo(first?.neighborhood.municipality ?? '', name),
  );
  const [match, ...namesakes] = matches;
  if (!match) throw new OperatorError(`The areas hold no municipality called "${name}".`);
  if (namesakes.length === 0) return match[1];
  const choices = matches.map(([code, [first]]) => `${code} in ${first?.neighborhood.province}`);
  throw new OperatorError(
    `More than one municipality is called "${name}". Give its code: ${choices.join(' or ')}.`,
  );
}

function areasOfProvince(areas: readonly Area[], name: string): Area[] {
  const province = provinceNamed(name);
  const members = areas.filter((area) => area.neighborhood.province === province);
  if (members.length === 0) throw new OperatorError(`The areas hold nothing in ${province}.`);
  return members;
}

/** One group for each chosen name, or all areas as one group where nothing was chosen. */
export function selectAreas(areas: Area[], { municipalities, provinces }: Selection): Area[][] {
  const groups = [
    ...municipalities.map((name) => areasOfMunicipality(areas, name)),
    ...provinces.map((name) => areasOfProvince(areas, name)),
  ];
  return groups.length > 0 ? groups : [areas];
}
