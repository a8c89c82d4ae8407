import { ERROR_STATUS, errorBody, type ErrorCode } from '@buurtbaken/schemas/errors';
import { READ_TIMEOUT_MS } from '@buurtbaken/schemas/limits';
import * as z from 'zod';
import { ApiError } from '@/lib/api-error';
import { updateUser, useSession } from '@/store/session';
import { checkConnection, setOnline } from './connectivity';
import { serverUrl } from './server-address';
import { endSession } from './session';

const WRITE_TIMEOUT_MS = 20_000;

export type Query = Record<string, string | number | boolean | null | undefined>;

interface RequestOptions {
  /** Null and undefined values are left out. */
  query?: Query;
  signal?: AbortSignal;
  body?: unknown;
}

/** The schema for a reply that has no body, or whose body does not matter. */
export const noContent = z.unknown().transform((): void => undefined);

const isErrorCode = (code: string): code is ErrorCode => code in ERROR_STATUS;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function refusal(status: number, text: string): ApiError {
  const body = errorBody.safeParse(parseJson(text)).data;
  if (body && isErrorCode(body.code)) return new ApiError(body.code, body);
  // A proxy answered in the server's place.
  if (status === 413) return new ApiError('too_large');
  return new ApiError(status > 500 ? 'unavailable' : 'internal');
}

export interface RawReply {
  status: number;
  text: string;
  /** The token that the request carried. */
  token: string | null;
}

/** Turns a reply into its value or an `ApiError`, and acts on what it says about the session. */
export function readReply<Reply>(
  schema: z.ZodType<Reply>,
  { status, text, token }: RawReply,
): Reply {
  if (status <= 500) setOnline(true);
  const currentToken = useSession.getState().token;
  // A slow reply to someone who has signed out since must not reach the next user's cache.
  if (token && currentToken && token !== currentToken) throw new ApiError('unauthorized');
  if (status < 300) {
    const reply = schema.safeParse(parseJson(text));
    if (!reply.success) throw new ApiError('bad_reply');
    return reply.data;
  }

  const error = refusal(status, text);
  if (token && currentToken) {
    if (error.code === 'unauthorized') void endSession({ hasExpired: true });
    if (error.code === 'suspended' && error.retryAt) updateUser({ suspendedUntil: error.retryAt });
  }
  throw error;
}

function withQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs).toString()}` : path;
}

async function request<Reply>(
  method: string,
  path: string,
  schema: z.ZodType<Reply>,
  { query, signal, body }: RequestOptions = {},
): Promise<Reply> {
  const { token } = useSession.getState();
  const isRead = method === 'GET';
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, isRead ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);

  let reply: RawReply;
  try {
    const response = await fetch(serverUrl(withQuery(path, query)), {
      method,
      signal: controller.signal,
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
    reply = { status: response.status, text: await response.text(), token };
  } catch (error) {
    if (signal?.aborted) throw error;
    void checkConnection();
    throw new ApiError(isRead && controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
  return readReply(schema, reply);
}

const write =
  (method: string) =>
  <Reply>(path: string, schema: z.ZodType<Reply>, body?: unknown): Promise<Reply> =>
    request(method, path, schema, { body });

/** Each call names the schema of its reply. Writes are sent once and never queued. */
export const api = {
  get: <Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    options?: Omit<RequestOptions, 'body'>,
  ): Promise<Reply> => request('GET', path, schema, options),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
