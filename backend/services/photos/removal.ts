import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { enqueue } from '../../core/jobs.ts';
import type { Job } from '../../core/jobs.ts';
import type { Tables } from '../../core/tables/index.ts';
import { fileKey } from './links.ts';

export const removePhotoFilesJob: Job<{ ids: string[] }> = {
  name: 'remove-photo-files',
  async run({ files }, { ids }) {
    for (const id of ids) {
      await files.remove(fileKey(id, 'full'));
      await files.remove(fileKey(id, 'thumbnail'));
    }
  },
};

/** The photos stop being served at once. A job removes the files, and outlasts an outage. */
export function removePhotos(
  ctx: Context,
  which: ExpressionOrFactory<Tables, 'photos', SqlBool>,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const removed = await tx.db.deleteFrom('photos').where(which).returning('id').execute();
    if (removed.length > 0)
      await enqueue(tx, removePhotoFilesJob, { ids: removed.map(({ id }) => id) });
  });
}
