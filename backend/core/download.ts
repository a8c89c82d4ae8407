import { VERSION } from './installation.ts';

/** What a server said of its last answer, so that it need not send the same one again. */
interface Validators {
  etag: string | null;
  lastModified: string | null;
}

export interface DownloadOptions {
  maxBytes: number;
  /** For the whole download, redirects and body included. */
  timeoutMs: number;
  validators?: Validators;
  /** Where a redirect may lead. By default, only to the same host. */
  mayRedirectTo?: (target: URL) => boolean;
}

export interface Download {
  bytes: Buffer;
  contentType: string | null;
  validators: Validators;
}

/** Its message names the cause and never the address, which may hold a secret. */
class DownloadError extends Error {}

const MAX_REDIRECTS = 5;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
const NOT_MODIFIED = 304;

/** Reads a stream into memory, and stops at the limit. */
export async function readAtMost(
  stream: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw new DownloadError(`It is larger than ${maxBytes} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function isSameHost(from: URL, to: URL): boolean {
  return to.origin === from.origin || (to.protocol === 'https:' && to.host === from.host);
}

async function followRedirects(start: URL, options: DownloadOptions): Promise<Response> {
  const { validators, mayRedirectTo = (target) => isSameHost(start, target) } = options;
  const signal = AbortSignal.timeout(options.timeoutMs);
  const headers = {
    'user-agent': `Buurtbaken/${VERSION}`,
    ...(validators?.etag && { 'if-none-match': validators.etag }),
    ...(validators?.lastModified && { 'if-modified-since': validators.lastModified }),
  };
  let url = start;
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    if (!/^https?:$/.test(url.protocol)) throw new DownloadError('It is not a web address.');
    const response = await fetch(url, { headers, signal, redirect: 'manual' });
    const location = response.headers.get('location');
    if (!REDIRECTS.has(response.status) || location === null) return response;
    await response.body?.cancel();
    url = new URL(location, url);
    if (!mayRedirectTo(url)) throw new DownloadError(`It redirects to another host, ${url.host}.`);
  }
  throw new DownloadError(`It redirects more than ${MAX_REDIRECTS} times.`);
}

/** Fetches an address that the operator chose. Undefined means unchanged since `validators`. */
export async function download(
  url: string,
  options: DownloadOptions,
): Promise<Download | undefined> {
  try {
    const { status, ok, headers, body } = await followRedirects(new URL(url), options);
    if (status === NOT_MODIFIED && options.validators) return undefined;
    if (!ok) {
      await body?.cancel();
      throw new DownloadError(`The server answered ${status}.`);
    }
    return {
      bytes: await readAtMost(body ?? [], options.maxBytes),
      contentType: headers.get('content-type'),
      validators: { etag: headers.get('etag'), lastModified: headers.get('last-modified') },
    };
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    throw new DownloadError(
      name === 'TimeoutError'
        ? `It took longer than ${options.timeoutMs / 1000} seconds.`
        : `The server cannot be reached (${cause?.code ?? name}).`,
    );
  }
}
