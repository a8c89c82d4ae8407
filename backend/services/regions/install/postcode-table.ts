import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { searchForm } from '@buurtbaken/schemas/text';
import { CsvError, parse } from 'csv-parse';
import { decodeBuffer, DecodeStream } from 'encoding-sniffer';
import { OperatorError } from '../../../core/errors.ts';
import { readBytes, type SourceFile } from './source-files.ts';

/** Unless a byte order mark says otherwise. Postcodes and numbers read the same in Windows-1252. */
const DECODING = { defaultEncoding: 'utf-8' };
const START_BYTES = 64 * 1024;
/** A spreadsheet may have a title or a "sep=;" line above its headings. */
const MAX_LINES_ABOVE_HEADINGS = 20;
const MAX_ROW_BYTES = 100_000;
const DELIMITERS = ['\t', ';', ',', '|'];
const LINE_ENDS = ['\r\n', '\n', '\r'];

/** By preference, so that a table with both "pc4" and "pc6" is read by the latter. */
const HEADINGS = {
  postcode: ['pc6', 'postcode6', 'postcode', 'postalcode', 'zipcode', 'zip', 'pc4', 'postcode4'],
  lat: ['lat', 'latitude', 'breedtegraad', 'y', 'rdy'],
  lng: ['lon', 'lng', 'long', 'longitude', 'lengtegraad', 'x', 'rdx'],
};

interface Layout {
  delimiter: string;
  /** GeoNames quotes nothing, and its place names may hold a quotation mark. */
  quote: '"' | false;
  firstLine: number;
  columns: Record<keyof typeof HEADINGS, number>;
}

export interface PostcodeRow {
  postcode: string;
  lat: string;
  lng: string;
}

const GEONAMES_COLUMNS: Layout['columns'] = { postcode: 1, lat: 9, lng: 10 };
const BARE_COLUMNS: Layout['columns'] = { postcode: 0, lat: 1, lng: 2 };

/** A line's cells, as bare lower-case letters and digits. */
function cellsOf(line: string, delimiter: string): string[] {
  const withoutQuotedDelimiters = line.replace(/"[^"]*"/g, (text) =>
    text.replaceAll(delimiter, ' '),
  );
  return withoutQuotedDelimiters
    .split(delimiter)
    .map((cell) => searchForm(cell).replaceAll(' ', ''));
}

function columnsByHeading(name: string, headings: string[]): Layout['columns'] | undefined {
  const found = Object.values(HEADINGS).flatMap(
    (names) => names.find((each) => headings.includes(each)) ?? [],
  );
  if (found.length < 3) return undefined;
  const twice = found.find((each) => headings.indexOf(each) !== headings.lastIndexOf(each));
  if (twice) throw new OperatorError(`${name} has two columns called ${twice}.`);
  const [postcode = 0, lat = 0, lng = 0] = found.map((each) => headings.indexOf(each));
  return { postcode, lat, lng };
}

function findLayout(name: string, start: string): Layout {
  if (start.trim() === '') throw new OperatorError(`${name} is empty.`);
  const lines = start.split(/\r\n|\n|\r/, MAX_LINES_ABOVE_HEADINGS);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = cellsOf(line, delimiter);
      const layout = { delimiter, quote: '"', firstLine: 1 } as const;
      const columns = columnsByHeading(name, cells);
      if (columns) return { ...layout, columns, firstLine: index + 2 };
      if (cells[0] === 'nl' && cells.length > GEONAMES_COLUMNS.lng) {
        const isAsPublished = line.startsWith('NL\t');
        return { ...layout, columns: GEONAMES_COLUMNS, quote: !isAsPublished && '"' };
      }
      const isBare = index === 0 && cells.length === 3 && /^\d{4}([a-z]{2})?$/.test(cells[0] ?? '');
      if (isBare) return { ...layout, columns: BARE_COLUMNS };
    }
  }
  const opening = JSON.stringify(start.trim().slice(0, 60));
  throw new OperatorError(
    `${name} is neither GeoNames' file nor a table with the columns postcode, lat and lon. It starts with ${opening}.`,
  );
}

/** Streams a table of any size. */
export async function readPostcodeTable(
  { name, path }: SourceFile,
  onRow: (row: PostcodeRow) => void,
): Promise<void> {
  const start = await readBytes(path, 0, START_BYTES);
  const { delimiter, quote, firstLine, columns } = findLayout(name, decodeBuffer(start, DECODING));

  const parser = parse({
    delimiter,
    quote,
    from_line: firstLine,
    record_delimiter: LINE_ENDS,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
  }).on('data', (cells: string[]) => {
    const cell = (column: number): string => cells[column]?.trim() ?? '';
    onRow({ postcode: cell(columns.postcode), lat: cell(columns.lat), lng: cell(columns.lng) });
  });

  await pipeline(createReadStream(path), new DecodeStream(DECODING), parser).catch(
    (error: unknown) => {
      throw error instanceof CsvError
        ? new OperatorError(`${name} is not a valid table: ${error.message}.`)
        : error;
    },
  );
}
