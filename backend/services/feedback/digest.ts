import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inAmsterdam } from '@buurtbaken/schemas/time';
import type { Context } from '../../core/context.ts';
import { fileKey } from '../photos/links.ts';
import { latestFeedback } from './feedback.ts';
import type { ReceivedFeedback } from './feedback.ts';

export interface DigestOptions {
  limit: number;
  /** The folder to save screenshots in. */
  screenshots?: string;
}

async function saveScreenshot(ctx: Context, photoId: string, folder: string): Promise<string> {
  const bytes = await ctx.files.get(fileKey(photoId, 'full'));
  if (!bytes) return 'missing from the photo store';
  const path = join(folder, `${photoId}.jpg`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(path, bytes, { mode: 0o600 });
  return path;
}

async function describe(ctx: Context, entry: ReceivedFeedback, folder?: string): Promise<string> {
  const sent = inAmsterdam(entry.createdAt).toFormat('yyyy-MM-dd HH:mm');
  // Stored text has no control characters, and quoted it cannot pass for a line of ours.
  const lines = [
    `${sent}  ${entry.email}  ${JSON.stringify(entry.displayName)}`,
    entry.text.replace(/^/gm, '> '),
  ];
  for (const { id } of entry.screenshots) {
    const where = folder ? await saveScreenshot(ctx, id, folder) : 'save it with --screenshots';
    lines.push(`Screenshot: ${where}`);
  }
  return lines.join('\n');
}

/** The latest feedback as text for the operator's terminal, newest first. */
export async function feedbackDigest(ctx: Context, options: DigestOptions): Promise<string> {
  const parts: string[] = [];
  for (const entry of await latestFeedback(ctx, options.limit)) {
    parts.push(await describe(ctx, entry, options.screenshots));
  }
  return parts.join('\n\n') || 'No feedback yet.';
}
