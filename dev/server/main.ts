// `npm run dev`: the API with its stand-ins, and Expo serving the dev app.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import {
  createDatabaseIfMissing,
  DatabaseUnreachableError,
  followEachOther,
  getDatabaseUrl,
  signInTestLearner,
  startDevServer,
  startSparringOpponent,
} from './src';

const require = createRequire(import.meta.url);

function printLines(...lines: string[]): void {
  process.stdout.write(`\n${lines.join('\n')}\n\n`);
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

/** Returns a function that stops the API. */
async function startApi(databaseUrl: string, apiPort: number, appOrigins: string[]): Promise<() => Promise<void>> {
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    environment: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(apiPort),
      PUBLIC_URL: appOrigins[0],
      CORS_ORIGINS: appOrigins.join(),
    },
    onMail: ({ to, link, code }) => printLines(`Mail to ${to}`, `  Link: ${link}`, `  Code: ${code}`),
  });
  const first = await signInTestLearner(server.context, 'learner_one');
  const second = await signInTestLearner(server.context, 'learner_two');
  const sparringOpponent = await signInTestLearner(server.context, 'sparring_bot');
  await followEachOther(server.context, first, second);
  for (const learner of [first, second]) await followEachOther(server.context, learner, sparringOpponent);
  startSparringOpponent(server, sparringOpponent);
  printLines(
    `API:           ${server.url}`,
    `Test learners: ${first.email} and ${second.email}. Sign-in mails are printed here.`,
  );
  return server.stop;
}

const databaseUrl = getDatabaseUrl();
const apiPort = Number(process.env.PORT) || (await getPort({ port: portNumbers(3000, 3050) }));
const appPort = await getPort({ port: portNumbers(8081, 8130), exclude: [apiPort] });
const networkAddress = findNetworkAddress();

const stopApi = await startApi(
  databaseUrl,
  apiPort,
  ['localhost', '127.0.0.1', networkAddress].map((host) => `http://${host}:${appPort}`),
).catch((error: unknown) => {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  printLines(error.message, 'Starting without the API. A guest can still learn, review and take quizzes.');
  return undefined;
});

const [sdkVersion] = (require('expo/package.json') as { version: string }).version.split('.');
printLines(
  `In a browser:  http://localhost:${appPort}`,
  `On a phone:    exp://${networkAddress}:${appPort} in Expo Go for SDK ${sdkVersion}, on the same network`,
);

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--go', '--port', String(appPort)], {
  cwd: new URL('../app', import.meta.url),
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
await stopApi?.();
process.exitCode = expo.exitCode ?? 0;
