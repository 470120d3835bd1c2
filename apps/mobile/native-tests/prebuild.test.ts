import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './expoCli';

const GOOGLE_SERVICES_JSON = '{"project_info":{"project_id":"sotto-test"}}';
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

// Prebuild writes ios/ and android/ and edits package.json, so it runs on a copy of the project.
beforeAll(async () => {
  for (const entryName of ['package.json', 'app.config.ts', 'assets', 'modules']) {
    cpSync(path.join(APP_DIRECTORY, entryName), path.join(projectDirectory, entryName), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  writeFileSync(path.join(projectDirectory, 'firebase.json'), GOOGLE_SERVICES_JSON);
  await runExpo(['prebuild', '--no-install'], projectDirectory, {
    GOOGLE_SERVICES_FILE: './firebase.json',
  });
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

  /** Parses the resource that a manifest value such as `@xml/rules` refers to. */
  function readBackupRules(resourceReference = '') {
    const resourcePath = `${resourceReference.replace('@', '')}.xml`;
    return XML.parseXMLAsync(
      readProjectFile(`modules/sotto-privacy/android/src/main/res/${resourcePath}`),
    );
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

  describe('backup rules', () => {
    const exclusions = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

    it('exclude every domain from cloud backup and device transfer', async () => {
      const rules = await readBackupRules(
        getApplicationAttributes()['android:dataExtractionRules'],
      );

      expect(rules).toEqual({
        'data-extraction-rules': { 'cloud-backup': [exclusions], 'device-transfer': [exclusions] },
      });
    });

    it('exclude every domain on Android 11 and earlier', async () => {
      const rules = await readBackupRules(getApplicationAttributes()['android:fullBackupContent']);

      expect(rules).toEqual({ 'full-backup-content': exclusions });
    });
  });

  it('copies the Firebase file that GOOGLE_SERVICES_FILE names', () => {
    expect(readProjectFile('android/app/google-services.json')).toBe(GOOGLE_SERVICES_JSON);
  });

  it.each([
    ['firebase_analytics_collection_deactivated', 'true'],
    ['firebase_messaging_auto_init_enabled', 'false'],
    ['com.google.firebase.messaging.default_notification_channel_id', 'messages'],
  ])('sets the metadata %s to %s', (name, expectedValue) => {
    const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(androidManifest, name);

    expect(value).toBe(expectedValue);
  });

  it('requests only network access, audio, biometrics and vibration in its own manifest', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'ACCESS_MEDIA_LOCATION',
    'SYSTEM_ALERT_WINDOW',
    'RECEIVE_BOOT_COMPLETED',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks libraries from requesting %s', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it("does not block the picker's camera permission", () => {
    expect(listPermissions({ isBlocked: true })).not.toContain('CAMERA');
  });

  it.each(['foregroundServiceType', 'supportsPictureInPicture'])(
    'does not declare %s',
    (attribute) => {
      expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).not.toContain(attribute);
    },
  );

  it("lists JitPack, which serves one of the video compressor's dependencies", () => {
    expect(readProjectFile('android/build.gradle')).toContain('jitpack.io');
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

  it('gives a reason for each permission', () => {
    const entries = readProjectFile('ios/Sotto/Info.plist').matchAll(
      /<key>(\w+UsageDescription)<\/key>\s*<string\/?>([^<]*)/g,
    );

    expect(Array.from(entries, ([, key, reason]) => [key, reason]).sort()).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('Sotto uses the camera')],
      ['NSFaceIDUsageDescription', expect.stringContaining('Sotto uses Face ID')],
      // expo-dev-client adds this key, and a build phase that removes it from a release.
      ['NSLocalNetworkUsageDescription', expect.stringContaining('development servers')],
      ['NSMicrophoneUsageDescription', expect.stringContaining('Sotto uses the microphone')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('that you choose')],
    ]);
  });

  it('has the push entitlement', () => {
    expect(readProjectFile('ios/Sotto/Sotto.entitlements')).toContain('aps-environment');
  });

  it('has the storyboard that the app-switcher overlay instantiates', () => {
    expect(readProjectFile('ios/Sotto/SplashScreen.storyboard')).toContain(
      'initialViewController=',
    );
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
