/** Runs the server and Expo, each reloading when its code changes. Arguments go to `expo start`. */
import { spawn } from 'node:child_process';
import { ROOT, spawnExpo } from './expo.ts';

const { PORT = '3000', EXPO_PORT = '8081' } = process.env;
const expoOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${EXPO_PORT}`);
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${PORT}`;
// Expo is reachable from the network only when the server is.
const reach = process.env.HOST ? '--lan' : '--localhost';

const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', 'backend/cli/main.ts', 'start'],
  {
    cwd: ROOT,
    // The keyboard is Expo's.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { CORS_ORIGINS: expoOrigins.join(), ...process.env, PORT },
  },
);
const expo = spawnExpo(['start', '--port', EXPO_PORT, reach, ...process.argv.slice(2)], {
  EXPO_PUBLIC_SERVER_URL: serverUrl,
});
console.log(`The app with live reload: ${expoOrigins[0]}/app/`);

function stop(): void {
  server.kill();
  expo.kill();
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
