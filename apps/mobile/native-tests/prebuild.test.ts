import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './expoCli';

const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

// Prebuild writes ios/ and android/ and edits package.json, so it runs on a copy of the project.
beforeAll(async () => {
  for (const entryName of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(APP_DIRECTORY, entryName), path.join(projectDirectory, entryName), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory);
});

describe('the Android project', () => {
  let androidManifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
    androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  });

  function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
    return (androidManifest.manifest['uses-permission'] ?? [])
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  }

  function getApplicationAttributes() {
    return AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$;
  }

  it.each([
    'expo.sqlite.useSQLCipher=true',
    'sodiumEnabled=true',
    'hermesEnabled=true',
    'android.minSdkVersion=29',
  ])('sets the Gradle property %s', (property) => {
    expect(readProjectFile('android/gradle.properties').split('\n')).toContain(property);
  });

  it('disables backup', () => {
    expect(getApplicationAttributes()['android:allowBackup']).toBe('false');
  });

  it('restricts device-to-device transfer', () => {
    expect(getApplicationAttributes()['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it('requests only network access and vibration', () => {
    expect(listPermissions({ isBlocked: false })).toEqual(['INTERNET', 'VIBRATE']);
  });

  it.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
  ])('blocks libraries from requesting %s', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it("links quick-crypto's OpenSSL statically, so SQLCipher's libcrypto.so has no duplicate", () => {
    const buildScript = readProjectFile(
      'node_modules/react-native-quick-crypto/android/build.gradle',
    );

    expect(buildScript).toMatch(/implementation '.+:openssl-static:/);
  });
});

describe('the iOS project', () => {
  it('enables SQLCipher', () => {
    expect(JSON.parse(readProjectFile('ios/Podfile.properties.json'))).toMatchObject({
      'expo.sqlite.useSQLCipher': 'true',
    });
  });

  it('enables libsodium', () => {
    expect(readProjectFile('ios/Podfile')).toContain("ENV['SODIUM_ENABLED'] = '1'");
  });

  it('adopts the scene life cycle', () => {
    expect(readProjectFile('ios/Sotto/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  it.each([
    'NSContactsUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'UIFileSharingEnabled',
    'UIBackgroundModes',
  ])('does not declare %s', (key) => {
    expect(readProjectFile('ios/Sotto/Info.plist')).not.toContain(key);
  });
});
