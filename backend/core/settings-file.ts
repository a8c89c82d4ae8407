import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { OperatorError } from './errors.ts';

/** Reads a JSON file that an operator wrote. A fault names the file and the place in it. */
export async function readSettingsFile<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  try {
    // Unlike `readFile`, the decoder drops the byte order mark that Windows editors write.
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`Cannot use ${path}: ${cause}`);
  }
}
