import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { Client, type QueryResultRow } from 'pg';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sotto';

interface RelayProcessOptions {
  /** Overrides the server's environment variables, such as PORT or a limit. */
  environment?: Record<string, string>;
}

export interface RelayProcess {
  url: string;
  databaseUrl: string;
  /** Every line that the server has written to stdout or stderr. */
  logs: string[];
  queryDatabase: <Row extends QueryResultRow>(
    sql: string,
    parameters?: unknown[],
  ) => Promise<Row[]>;
  advanceClock: (durationMs: number) => Promise<void>;
  /** Ends the process and drops its database. */
  stop: () => Promise<void>;
}

/** Starts the server's dev entry point on a free port, with a database of its own. */
export async function startRelayProcess(options: RelayProcessOptions = {}): Promise<RelayProcess> {
  const databaseName = `sotto_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: databaseUrl,
      ...options.environment,
    },
  });
  const closeEvent = once(child, 'close');
  const logs: string[] = [];
  const url = `http://127.0.0.1:${await collectLogsUntilListening(child, logs)}`;

  return {
    url,
    databaseUrl,
    logs,
    queryDatabase: (sql, parameters) => runQuery(databaseUrl, sql, parameters),
    advanceClock: (durationMs) => advanceServerClock(url, durationMs),
    stop: async () => {
      child.kill('SIGTERM');
      await closeEvent;
      await runQuery(buildDatabaseUrl('postgres'), `DROP DATABASE ${databaseName} WITH (FORCE)`);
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

async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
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
