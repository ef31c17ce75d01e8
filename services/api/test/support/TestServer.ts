import { loadCatalogue } from '@rootling/content';
import {
  createScratchDatabase,
  runQuery,
  signInTestLearner,
  startDevServer,
  type DevServer,
  type DevServerOptions,
  type ScratchDatabase,
} from '@rootling/dev-server';
import { afterAll, beforeAll } from 'vitest';

export const sourceCatalogue = loadCatalogue();

interface RequestOptions {
  token?: string;
  /** A string is sent as it is, so that it can be invalid JSON. */
  body?: object | string | FormData;
}

export async function sendRequest(serverUrl: string, route: string, { token, body }: RequestOptions = {}) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** A real server on a scratch database, with a clock that a test can move forward. */
export class TestServer {
  api: DevServer;
  database: ScratchDatabase;
  clockOffsetMs = 0;
  logLines: string[] = [];
  private learnerCount = 0;

  constructor(private readonly options: Partial<DevServerOptions>) {}

  getTime = () => Date.now() + this.clockOffsetMs;

  async start(overrides: Partial<DevServerOptions> = {}) {
    const { environment, adapters, ...options } = { ...this.options, ...overrides };
    this.database ??= await createScratchDatabase();
    this.api = await startDevServer({
      sourceCatalogue,
      environment: { DATABASE_URL: this.database.url, LOG_LEVEL: 'info', ...environment },
      adapters: { getTime: this.getTime, ...adapters },
      logDestination: { write: (line) => this.logLines.push(line) },
      ...options,
    });
  }

  async restart(overrides?: Partial<DevServerOptions>) {
    await this.api.stop();
    await this.start(overrides);
  }

  sendRequest(route: string, options?: RequestOptions) {
    return sendRequest(this.api.url, route, options);
  }

  runQuery(text: string, values?: unknown[]) {
    return runQuery(this.database.url, text, values);
  }

  async createLearner(handle = `learner_${++this.learnerCount}`) {
    const learner = await signInTestLearner(this.api.context, handle);
    return {
      ...learner,
      uid: learner.profile.uid,
      sendRequest: (route: string, body?: RequestOptions['body']) =>
        this.sendRequest(route, { token: learner.sessionToken, body }),
    };
  }
}

/** Runs one server for the tests of the calling file. */
export function setUpTestServer(options: Partial<DevServerOptions> = {}) {
  const server = new TestServer(options);
  beforeAll(() => server.start());
  afterAll(async () => {
    await server.api?.stop();
    await server.database?.drop();
  });
  return server;
}
