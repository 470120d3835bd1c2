import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');
const MIGRATIONS_MODULE_PATH = path.join(SERVER_DIRECTORY, 'src/shared/database/migrations.ts');

/** Makes later relay processes load a bundle, which is faster than the source. */
export default async function bundleRelay(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sotto-relay-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  process.env.RELAY_BUNDLE_PATH = path.join(outputDirectory, 'main.mjs');

  await build({
    entryPoints: [path.join(SERVER_DIRECTORY, 'dev/main.ts')],
    outfile: process.env.RELAY_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Only the migrations module reads it, to locate its SQL files.
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(MIGRATIONS_MODULE_PATH)) },
    // The bundled CommonJS packages call `require` for Node's built-in modules.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
}
