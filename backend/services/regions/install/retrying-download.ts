import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { OperatorError } from '../../../core/errors.ts';
import { VERSION } from '../../../core/installation.ts';
import { reasonOf, type Workspace } from './workspace.ts';

const RETRIES = 5;
const MAX_RETRY_AFTER_MS = 120_000;
const PASSING_STATUSES = new Set([408, 425, 429, 500, 502, 503, 504]);
const PASSING_NETWORK_CODES = /^(UND_ERR_|ECONN|ETIMEDOUT|EPIPE|EAI_AGAIN|E(NET|HOST)UNREACH|Z_)/;

interface FailureDetails {
  /** Whether trying again may help. */
  isPassing?: boolean;
  status?: number;
  waitMs?: number;
}

export class SourceError extends OperatorError {
  readonly url: string;
  readonly details: FailureDetails;

  constructor(url: string, reason: string, details: FailureDetails = {}) {
    super(`Could not download ${url}: ${reason}.`);
    this.url = url;
    this.details = details;
  }
}

export const isUrl = (source: string): boolean => /^https?:\/\//i.test(source);

export const isNotFound = (error: unknown, url: string): boolean =>
  error instanceof SourceError && error.url === url && error.details.status === 404;

/** Retry-After is a number of seconds or a date. */
function requestedWaitMs({ headers }: Response): number {
  const value = headers.get('retry-after') ?? '';
  const wait = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Math.min(Math.max(wait || 0, 0), MAX_RETRY_AFTER_MS);
}

async function attempt<Result>(
  url: string,
  read: (response: Response) => Promise<Result>,
  headers: Record<string, string>,
): Promise<Result> {
  const request = new AbortController();
  try {
    const response = await fetch(url, {
      headers: { 'user-agent': `Buurtbaken/${VERSION}`, ...headers },
      signal: request.signal,
    });
    if (response.ok) return await read(response);
    const { status } = response;
    const details = {
      status,
      isPassing: PASSING_STATUSES.has(status),
      waitMs: requestedWaitMs(response),
    };
    throw new SourceError(url, `the server answered ${status}`, details);
  } catch (error) {
    // fetch reports every network failure as a TypeError, with the real one as its cause.
    if (!(error instanceof TypeError)) throw error;
    const cause = error.cause instanceof Error ? error.cause : error;
    const code = 'code' in cause ? String(cause.code) : '';
    const what = error.message === 'terminated' ? 'the transfer broke off' : 'the request failed';
    throw new SourceError(url, `${what} (${reasonOf(cause) || code})`, {
      isPassing: PASSING_NETWORK_CODES.test(code),
    });
  } finally {
    request.abort();
  }
}

/** Requests and reads a URL, from the start again after throttling, an outage or a broken line. */
export function downloadWithRetries<Result>(
  work: Workspace,
  url: string,
  read: (response: Response) => Promise<Result>,
  headers: Record<string, string> = {},
): Promise<Result> {
  return pRetry(() => attempt(url, read, headers), {
    retries: RETRIES,
    minTimeout: work.retryDelayMs,
    async shouldRetry({ error }) {
      if (!(error instanceof SourceError) || !error.details.isPassing) return false;
      work.report(`${error.message} Trying again.`);
      await sleep(error.details.waitMs ?? 0);
      return true;
    },
  });
}
