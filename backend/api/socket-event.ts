import type * as z from 'zod';
import type { Context } from '../core/context.ts';
import { parseOrRefuse } from '../core/errors.ts';
import type { Resident } from '../services/accounts/viewer.ts';
import type { Rate } from './route.ts';

interface Declaration {
  name: string;
  access: 'resident' | 'poster';
  rate: Rate;
}

export interface SocketEvent extends Declaration {
  handle(ctx: Context, resident: Resident, payload: unknown): Promise<unknown>;
}

/** The socket's counterpart of a route. Its result or refusal goes back as the acknowledgement. */
export function socketEvent<Schema extends z.ZodType>(
  { schema, ...declaration }: Declaration & { schema: Schema },
  handle: (ctx: Context, resident: Resident, payload: z.output<Schema>) => Promise<unknown>,
): SocketEvent {
  return {
    ...declaration,
    handle: (ctx, resident, payload) => handle(ctx, resident, parseOrRefuse(schema, payload)),
  };
}
