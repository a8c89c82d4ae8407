import { newsKind, provinceName } from '@buurtbaken/schemas/news';
import { line } from '@buurtbaken/schemas/text';
import * as z from 'zod';
import { readSettingsFile } from '../../core/settings-file.ts';
import builtInSources from './sources.json' with { type: 'json' };

// Strict, so that a misspelt "enabled" cannot leave a source switched on.
const newsSource = z.strictObject({
  id: z.string().regex(/^[\w-]{1,60}$/, 'must be letters, digits and dashes'),
  name: line({ min: 1, max: 60 }),
  kind: newsKind,
  province: provinceName,
  url: z.url({ protocol: /^https?$/ }),
  imageHosts: z
    .array(
      z
        .string()
        .toLowerCase()
        .regex(/^[\w.-]+(:\d+)?$/, 'must be a host, such as example.nl'),
    )
    .default([]),
  headlinesOnly: z.boolean().default(false),
  enabled: z.boolean().default(true),
  note: z.string().optional(),
});
export type NewsSource = z.infer<typeof newsSource>;

const newsSources = z
  .array(newsSource)
  .refine(
    (sources) => new Set(sources.map(({ id }) => id)).size === sources.length,
    'Each source needs an id of its own',
  );

/** The operator's file replaces the built-in list. */
export async function loadNewsSources(file: string | undefined): Promise<NewsSource[]> {
  return file ? readSettingsFile(file, newsSources) : newsSources.parse(builtInSources);
}
