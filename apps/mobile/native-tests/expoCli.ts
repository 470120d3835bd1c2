import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(__dirname, '..');
export const RELAY_URL = 'https://relay.sotto.test';

/** Creates a directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sotto-native-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs Expo CLI offline, with release settings and without the developer's .env files. */
export async function runExpo(
  commandArguments: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: 'true',
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_RELAY_URL: RELAY_URL,
        ...environment,
      },
    },
  );
}
