import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { Client, Pool, type QueryResultRow } from 'pg';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sotto';

/** Every client of a test run has the same address, and sends faster than a person. */
const RAISED_RATE_LIMITS = {
  RATE_LIMIT_ENVELOPES_PER_MINUTE: '1000000000',
  RATE_LIMIT_JOINS_PER_MINUTE: '1000000000',
  RATE_LIMIT_REGISTRATIONS_PER_HOUR: '1000000000',
};

interface RelayProcessOptions {
  /** Overrides the server's environment variables, such as PORT or a limit. */
  environment?: Record<string, string>;
  /** Options for Node itself, such as --cpu-prof. */
  nodeArguments?: string[];
}

export interface RelayProcess {
  url: string;
  pid: number;
  databaseUrl: string;
  /** Every line that the server has written to stdout or stderr. */
  logs: string[];
  queryDatabase: <Row extends QueryResultRow>(
    sql: string,
    parameters?: unknown[],
  ) => Promise<Row[]>;
  advanceClock: (durationMs: number) => Promise<void>;
  /** Sends SIGKILL, then starts a new process on the same port and database. */
  restart: () => Promise<void>;
  /** Ends the process and drops its database. */
  stop: () => Promise<void>;
}

/** Starts the server's dev entry point on a free port, with a database of its own. */
export async function startRelayProcess(options: RelayProcessOptions = {}): Promise<RelayProcess> {
  const databaseName = `sotto_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const logs: string[] = [];
  let server = await spawnServer(databaseUrl, options, logs);
  const url = `http://127.0.0.1:${server.port}`;
  const pool = new Pool({ connectionString: databaseUrl });
  // A fault test can terminate an idle connection, which the pool then replaces.
  pool.on('error', () => {});

  return {
    url,
    get pid() {
      return server.pid;
    },
    databaseUrl,
    logs,
    queryDatabase: async <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) =>
      (await pool.query<Row>(sql, parameters)).rows,
    advanceClock: (durationMs) => advanceServerClock(url, durationMs),
    restart: async () => {
      await server.kill('SIGKILL');
      const environment = { ...options.environment, PORT: String(server.port) };
      server = await spawnServer(databaseUrl, { ...options, environment }, logs);
    },
    stop: async () => {
      await server.kill('SIGTERM');
      await pool.end();
      await dropDatabase(databaseName);
    },
  };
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

async function advanceServerClock(relayUrl: string, durationMs: number): Promise<void> {
  const response = await fetch(`${relayUrl}/dev/clock/advance`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ durationMs }),
  });
  if (!response.ok) throw new Error(`POST /dev/clock/advance returned status ${response.status}`);
}
