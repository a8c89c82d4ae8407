import type { Badge, Person } from '@buurtbaken/schemas/users';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import { neighborhoodOf } from './viewer.ts';

export interface PersonRow {
  id: string;
  displayName: string;
  badge: Badge | null;
  neighborhoodId: string | null;
}

/** Selects the public side of the user whose id is in `column`, such as `reports.authorId`. */
export function selectPerson(ctx: Context, column: string): RawBuilder<PersonRow | null> {
  return sql`(
    select json_build_object(
      'id', person.id,
      'displayName', person.display_name,
      'badge', case when person.subscription_expires_at > ${ctx.clock.now()} then person.badge end,
      'neighborhoodId', person.neighborhood_id)
    from users person where person.id = ${sql.ref(column)})`;
}

export function presentPerson(ctx: Context, row: PersonRow | null): Person | null {
  if (!row) return null;
  const { neighborhoodId, ...person } = row;
  return { ...person, neighborhoodName: neighborhoodOf(ctx, neighborhoodId)?.name ?? null };
}
