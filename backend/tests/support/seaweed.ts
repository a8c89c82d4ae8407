import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../../scripts/harness/free-port.ts';
import { temporaryFolder } from './temporary-folder.ts';

export const SEAWEEDFS_PATH = process.env.SEAWEEDFS_PATH;

/** SeaweedFS with one private bucket, for the current test. `settings` point a server at it. */
export async function startBucket() {
  const folder = temporaryFolder();
  const [accessKey, secretKey] = ['test-key', 'test-secret'];
  const identities = [
    { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const flags = {
    dir: '.',
    ip: '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
    ...ports,
  };
  const weed = spawn(
    SEAWEEDFS_PATH,
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: folder, stdio: 'ignore' },
  );
  onTestFinished(async () => {
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
  });

  const url = `http://127.0.0.1:${ports['s3.port']}/photos`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  await vi.waitUntil(
    async () => {
      const put = (address, body?) =>
        client.fetch(address, { method: 'PUT', body }).catch(() => undefined);
      await put(url);
      return (await put(`${url}/ready`, 'ready'))?.ok;
    },
    { timeout: 90_000, interval: 500 },
  );

  return {
    settings: { S3_URL: url, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    freeze: () => weed.kill('SIGSTOP'),
    thaw: () => weed.kill('SIGCONT'),
  };
}
