import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const REPOSITORY_ROOT = new URL('../../..', import.meta.url);

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a server in a process of its own: by default the production entry point. It must log its port as JSON. */
export async function spawnServer(
  environment: Record<string, string>,
  entryPoint = 'services/api/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: fileURLToPath(REPOSITORY_ROOT),
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      LOG_LEVEL: 'info',
      PUBLIC_URL: 'http://localhost',
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'hello@rootling.example',
      TUTOR_URL: '',
      ...environment,
    },
  });
  const exit = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  let port: number | undefined;
  for await (const line of createInterface({ input: child.stdout })) {
    ({ port } = JSON.parse(line) as { port?: number });
    if (port) break;
  }
  child.stdout.resume();
  if (port && child.pid) return { url: `http://localhost:${port}`, port, pid: child.pid, stop };
  await exit;
  throw new Error(`${entryPoint} exited with code ${child.exitCode}: ${errorOutput}`);
}
