import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { unavailable } from './errors.ts';
import type { BucketSettings, Settings } from './settings.ts';

/** Keys are paths that the server makes up, never text from a user. */
export interface FileStore {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

const BUCKET_TIMEOUT_MS = 8000;

function storeFailed(cause: unknown): never {
  throw unavailable('photo store', cause);
}

function diskStore(root: string): FileStore {
  async function write(path: string, bytes: Buffer): Promise<void> {
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    // A name of its own, since an upload and its retry can write at once.
    const part = `${path}.${randomUUID()}.part`;
    await writeFile(part, bytes, { flush: true });
    await rename(part, path);
  }

  return {
    put: (key, bytes) => write(join(root, key), bytes).catch(storeFailed),
    get: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : storeFailed(error),
      ),
    remove: (key) => rm(join(root, key), { force: true }).catch(storeFailed),
  };
}

function bucketStore({ url, ...credentials }: BucketSettings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 1 });

  async function request(method: string, key: string, body?: Buffer): Promise<Buffer | undefined> {
    const response = await client.fetch(`${url}/${key}`, {
      method,
      body: body && new Uint8Array(body),
      signal: AbortSignal.timeout(BUCKET_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method !== 'PUT') return undefined;
    throw new Error(`The bucket answered ${method} with ${response.status}`);
  }

  return {
    put: async (key, bytes) => void (await request('PUT', key, bytes).catch(storeFailed)),
    get: (key) => request('GET', key).catch(storeFailed),
    remove: async (key) => void (await request('DELETE', key).catch(storeFailed)),
  };
}

export function createFileStore({ bucket, dataDir }: Settings): FileStore {
  return bucket ? bucketStore(bucket) : diskStore(join(dataDir, 'files'));
}
