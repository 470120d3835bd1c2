import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const ENTRY_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Registers Jest hooks that bundle `src/main.ts`, which starts far faster than through tsx. */
export function setUpServerBundle(): string {
  const bundlePath = join(tmpdir(), `sotto-server-${randomUUID()}.mjs`);
  beforeAll(() =>
    build({
      entryPoints: [ENTRY_PATH],
      outfile: bundlePath,
      bundle: true,
      platform: 'node',
      format: 'esm',
      // The bundled CommonJS packages call `require` for Node's built-in modules.
      banner: {
        js: "const require = (await import('node:module')).createRequire(import.meta.url);",
      },
    }),
  );
  afterAll(() => rm(bundlePath, { force: true }));
  return bundlePath;
}
