import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { z } from 'zod';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

const listeningLineSchema = z.object({ msg: z.literal('listening'), port: z.int() });

export type ServerProcess = ReturnType<typeof spawnServer>;

/** Runs an entry point as a child process, on a free loopback port. */
export function spawnServer(entryPath: string, environment: NodeJS.ProcessEnv) {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const errorOutput = text(child.stderr);

  return {
    errorOutput,
    exitCode: new Promise<number | null>((resolve) => child.once('exit', resolve)),
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),

    async waitForUrl(): Promise<string> {
      for await (const line of createInterface(child.stdout)) {
        const logEntry = listeningLineSchema.safeParse(JSON.parse(line));
        if (logEntry.success) return `http://127.0.0.1:${logEntry.data.port}`;
      }
      throw new Error(`${entryPath} exited before listening: ${await errorOutput}`);
    },
  };
}
