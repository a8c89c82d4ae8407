// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './harness/postgres-cluster.ts';

const [program = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: 'off', max_connections: 300 });
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const { status } = spawnSync(program, args, { stdio: 'inherit', env });
await postgres.remove();
process.exitCode = status ?? 1;
