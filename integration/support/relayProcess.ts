import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { Client, type QueryResultRow } from 'pg';

import { createPool, postJson, type Relay } from './relay';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sotto';

/** Every client of a test run has the same address, and sends faster than a person. */
const RAISED_RATE_LIMITS = {
  RATE_LIMIT_ENVELOPES_PER_MINUTE: '1000000000',
  RATE_LIMIT_JOINS_PER_MINUTE: '1000000000',
  RATE_LIMIT_REGISTRATIONS_PER_HOUR: '1000000000',
};

export interface RelayProcessOptions {
  /** Overrides the server's environment variables, such as PORT or a limit. */
  environment?: Record<string, string>;
  /** Options for Node itself, such as --cpu-prof. */
  nodeArguments?: string[];
}

/** The server's dev entry point, on a free port and with a database of its own. */
export class RelayProcess implements Relay {
  /** Every line that the server has written to stdout or stderr. */
  readonly logs: string[] = [];

  private readonly databaseName = `sotto_test_${randomBytes(8).toString('hex')}`;
  readonly databaseUrl = buildDatabaseUrl(this.databaseName);
  private readonly pool = createPool(this.databaseUrl);
  private server: Awaited<ReturnType<typeof spawnServer>> | null = null;

  constructor(private readonly options: RelayProcessOptions = {}) {}

  get url(): string {
    return `http://127.0.0.1:${this.getServer().port}`;
  }

  get pid(): number {
    return this.getServer().pid;
  }

  async start(): Promise<void> {
    this.server = await spawnServer(this.databaseUrl, this.options, this.logs);
  }

  /** Sends SIGKILL, then starts a new process on the same port and database. */
  async restart(): Promise<void> {
    const { port, kill } = this.getServer();
    await kill('SIGKILL');
    const environment = { ...this.options.environment, PORT: String(port) };
    this.server = await spawnServer(this.databaseUrl, { ...this.options, environment }, this.logs);
  }

  /** Ends the process and drops its database. */
  async stop(): Promise<void> {
    await this.getServer().kill('SIGTERM');
    await this.pool.end();
    await dropDatabase(this.databaseName);
  }

  async queryDatabase<Row extends QueryResultRow>(sql: string, parameters?: unknown[]) {
    return (await this.pool.query<Row>(sql, parameters)).rows;
  }

  /** For tests only. A commit is then lost if PostgreSQL crashes, but not if the relay does. */
  async disableSynchronousCommit(): Promise<void> {
    await this.queryDatabase(`ALTER DATABASE ${this.databaseName} SET synchronous_commit = off`);
  }

  advanceClock(durationMs: number): Promise<void> {
    return postJson(`${this.url}/dev/clock/advance`, { durationMs });
  }

  private getServer() {
    if (!this.server) throw new Error('relay process is not running: call start()');
    return this.server;
  }
}

export async function startRelayProcess(options?: RelayProcessOptions): Promise<RelayProcess> {
  const relay = new RelayProcess(options);
  await relay.start();
  return relay;
}

async function spawnServer(databaseUrl: string, options: RelayProcessOptions, logs: string[]) {
  const { environment, nodeArguments = [] } = options;
  const bundlePath = process.env.RELAY_BUNDLE_PATH;
  const entryArguments = bundlePath ? [bundlePath] : ['--import', 'tsx', 'dev/main.ts'];
  const child = spawn(process.execPath, [...nodeArguments, ...entryArguments], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: databaseUrl,
      ...RAISED_RATE_LIMITS,
      ...environment,
    },
  });
  const closeEvent = once(child, 'close');
  return {
    pid: Number(child.pid),
    port: await collectLogsUntilListening(child, logs),
    kill: async (signal: NodeJS.Signals) => {
      child.kill(signal);
      await closeEvent;
    },
  };
}

/** Appends the output of `child` to `logs` for its lifetime, and resolves to its port. */
function collectLogsUntilListening(
  child: ChildProcessWithoutNullStreams,
  logs: string[],
): Promise<number> {
  return new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => logs.push(line));
    createInterface(child.stdout).on('line', (line) => {
      logs.push(line);
      if (line.includes('"msg":"listening"')) resolve((JSON.parse(line) as { port: number }).port);
    });
    child.on('close', (exitCode) => {
      reject(new Error(`relay exited with code ${exitCode} before listening:\n${logs.join('\n')}`));
    });
  });
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(String(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL));
  url.pathname = databaseName;
  return url.toString();
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}
