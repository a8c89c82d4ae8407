import { distanceMeters, type Point } from '@buurtbaken/schemas/geo';
import { OperatorError } from '../../../core/errors.ts';
import { meanPoint, type Position, roundPoint } from '../geometry.ts';
import { coordinateProblem } from './coordinates.ts';
import { type PostcodeRow, readPostcodeTable } from './postcode-table.ts';
import { type SourceFile, sourceFiles } from './source-files.ts';
import { formatCount, type Workspace } from './workspace.ts';

const TABLE_FILE = /\.(csv|tsv|txt)$/i;
const POSTCODE = /^([1-9]\d{3})\s*([A-Z]{2})?$/;
/** Real registers hold a few bad rows. More than this means that the file is being misread. */
const MAX_BAD_SHARE = 0.05;
const ROWS_PER_REPORT = 500_000;

type Totals = Map<string, Point & { count: number }>;

export interface PlacedPostcode extends Point {
  /** "3511 AB", or only "3511". */
  code: string;
  areaId: string;
}

const toNumber = (text: string): number => (text === '' ? NaN : Number(text.replace(',', '.')));

/** Returns what is wrong with the row, worded to follow "it has". */
function addRow(totals: Totals, row: PostcodeRow): string | undefined {
  const [, digits, letters] = POSTCODE.exec(row.postcode.toUpperCase()) ?? [];
  if (!digits) return 'no Dutch postcode';
  const [lng, lat]: Position = [toNumber(row.lng), toNumber(row.lat)];
  const problem = coordinateProblem([lng, lat]);
  if (problem) return problem;

  const code = letters ? `${digits} ${letters}` : digits;
  const total = totals.get(code);
  if (total)
    Object.assign(total, { lat: total.lat + lat, lng: total.lng + lng, count: total.count + 1 });
  else totals.set(code, { lat, lng, count: 1 });
  return undefined;
}

async function addFile(work: Workspace, totals: Totals, file: SourceFile): Promise<void> {
  let [rows, bad, firstProblem] = [0, 0, ''];
  const reportRows = (): void =>
    work.report(`Postcodes: ${formatCount(rows)} rows read from ${file.name}`);
  await readPostcodeTable(file, (row) => {
    // Blank lines, and addresses such as sheds that have no postcode.
    if (row.postcode === '') return;
    if (++rows % ROWS_PER_REPORT === 0) reportRows();
    const problem = addRow(totals, row);
    if (problem && bad++ === 0) {
      firstProblem = `${JSON.stringify(Object.values(row).join(' ').slice(0, 60))}, has ${problem}`;
    }
  });

  if (rows === 0) throw new OperatorError(`${file.name} holds no postcodes.`);
  const trouble = `${formatCount(bad)} of ${formatCount(rows)} rows in ${file.name} cannot be used. The first, ${firstProblem}.`;
  if (bad > rows * MAX_BAD_SHARE) throw new OperatorError(trouble);
  reportRows();
  if (bad > 0) work.report(`Postcodes: ${trouble}`);
}

/** The centroid of each postcode, from tables of addresses or of centres. */
export async function readPostcodes(
  work: Workspace,
  sources: readonly string[],
): Promise<Map<string, Point>> {
  const totals: Totals = new Map();
  for (const source of sources) {
    for await (const file of sourceFiles(work, source, TABLE_FILE))
      await addFile(work, totals, file);
  }
  return new Map(
    totals
      .entries()
      .map(([code, { lat, lng, count }]) => [
        code,
        roundPoint({ lat: lat / count, lng: lng / count }),
      ]),
  );
}

/**
 * Keeps the postcodes that lie in an area, and adds an entry for each four digits: the postcode
 * nearest their middle, since the middle itself may be a field or a lake.
 */
export function placePostcodes(
  centroids: Map<string, Point>,
  areaIdAt: (point: Point) => string | undefined,
): PlacedPostcode[] {
  const placed = [...centroids].flatMap(([code, point]) => {
    const areaId = areaIdAt(point);
    return areaId ? { code, ...point, areaId } : [];
  });
  const middles = [...Map.groupBy(placed, ({ code }) => code.slice(0, 4))]
    .filter(([digits, members]) => !members.some(({ code }) => code === digits))
    .map(([digits, members]) => {
      const middle = meanPoint(members);
      const nearest = members.reduce((best, each) =>
        distanceMeters(each, middle) < distanceMeters(best, middle) ? each : best,
      );
      return { ...nearest, code: digits };
    });
  return [...placed, ...middles];
}
