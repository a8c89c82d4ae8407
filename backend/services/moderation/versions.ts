import type { Flag, FlaggedVersion } from '@buurtbaken/schemas/moderation';
import type { Context } from '../../core/context.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import { selectPhotos } from '../photos/attachments.ts';
import { presentPhoto } from '../photos/links.ts';

/** A kept copy as a moderator sees it, with those of its flags that have this status. */
export async function readVersion(
  ctx: Context,
  evidenceId: string,
  status: Flag['status'],
): Promise<FlaggedVersion> {
  const { photos, ...copy } = await ctx.db
    .selectFrom('evidence')
    .select(['id', 'title', 'text'])
    .select(selectPhotos('flag', 'evidence.id').as('photos'))
    .where('id', '=', evidenceId)
    .executeTakeFirstOrThrow();
  const flags = await ctx.db
    .selectFrom('flags')
    .select(['id', 'reason', 'createdAt'])
    .select(selectPerson(ctx, 'flags.reporterId').as('reporter'))
    .where((eb) => eb.and({ evidenceId, status }))
    .orderBy('createdAt')
    .execute();
  return {
    ...copy,
    photos: photos.map((photo) => presentPhoto(ctx, photo)),
    flags: flags.map((flag) => ({
      ...flag,
      reporter: presentPerson(ctx, flag.reporter),
      createdAt: flag.createdAt.toISOString(),
    })),
  };
}
