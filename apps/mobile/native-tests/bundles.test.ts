import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, createTemporaryDirectory, RELAY_URL, runExpo } from './expoCli';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

// React Native ships its Linux Hermes compiler for x64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const itWithHermesCompiler = hasHermesCompiler ? it : it.skip;

const temporaryDirectory = createTemporaryDirectory();
const outputDirectory = path.join(temporaryDirectory, 'export');

function exportBundles(relayUrl: string): Promise<void> {
  const commandArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!hasHermesCompiler) commandArguments.push('--no-bytecode');
  // Metro caches inlined variables under TMPDIR, where a real build must not find `relayUrl`.
  const environment = { EXPO_PUBLIC_RELAY_URL: relayUrl, TMPDIR: temporaryDirectory };
  return runExpo(commandArguments, APP_DIRECTORY, environment);
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

function findBundlePath(platform: Platform): string {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

it.each(['', 'http://relay.sotto.test'])(
  'refuses to export with the relay URL %p',
  async (relayUrl) => {
    await expect(exportBundles(relayUrl)).rejects.toThrow('requires EXPO_PUBLIC_RELAY_URL');
  },
);

describe('a release export', () => {
  beforeAll(() => exportBundles(RELAY_URL));

  describe.each<Platform>(['ios', 'android'])('for %s', (platform) => {
    let bundle: Buffer;
    let sourcePaths: string[];

    beforeAll(() => {
      const bundlePath = findBundlePath(platform);
      bundle = readFileSync(bundlePath);
      sourcePaths = readJson<{ sources: string[] }>(`${bundlePath}.map`).sources;
    });

    itWithHermesCompiler('is Hermes bytecode', () => {
      expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    });

    it('inlines the configured relay URL', () => {
      expect(bundle.includes(RELAY_URL)).toBe(true);
    });

    it('contains nothing from dev/ or from a test', () => {
      const projectPaths = sourcePaths.filter((source) => !source.includes('/node_modules/'));

      expect(
        projectPaths.filter((source) => /\/(dev|__tests__|test-support)\//.test(source)),
      ).toEqual([]);
    });

    it.each(['react-native-web/', 'react-dom/', 'sql.js/', 'libsodium'])(
      'excludes node_modules/%s',
      (prefix) => {
        expect(sourcePaths.filter((source) => source.includes(`/node_modules/${prefix}`))).toEqual(
          [],
        );
      },
    );

    it.each([
      'appStateMonitor',
      'biometrics',
      'nativeCrypto',
      'networkMonitor',
      'notifications',
      'permissions',
      'secureStorage',
      'sqlDatabase',
      'systemClock',
    ])('contains the native %s adapter', (adapterName) => {
      expect(sourcePaths).toContain(`/apps/mobile/src/platform/native/${adapterName}.ts`);
    });

    it('imports the random source before any other app module', () => {
      const firstAppModule = sourcePaths.find((source) => source.startsWith('/apps/mobile/src/'));

      expect(firstAppModule).toBe('/apps/mobile/src/platform/native/installRandomValues.ts');
    });
  });
});
