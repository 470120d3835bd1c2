import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sotto.messenger';

// The theme's `background` token, so that the splash screen fades into the first screen.
const LIGHT_BACKGROUND_COLOR = '#FBF7F4';
const DARK_BACKGROUND_COLOR = '#141110';

// The app validates the URL at launch. This stops the build of a release that could not launch.
const isReleaseBuild = process.env.NODE_ENV === 'production';
if (isReleaseBuild && !process.env.EXPO_PUBLIC_RELAY_URL?.startsWith('https://')) {
  throw new Error('A release build requires EXPO_PUBLIC_RELAY_URL to start with https://');
}

const config: ExpoConfig = {
  name: 'Sotto',
  slug: 'sotto',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
    // The project template and library manifests request these, and the app needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { minSdkVersion: 29 }, ios: { enableSceneSupport: true } },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    // This version links its OpenSSL statically with hidden symbols, so SQLCipher's libcrypto.so
    // is the only one in the APK and no `pickFirst` packaging rule is needed.
    ['react-native-quick-crypto', { sodiumEnabled: true }],
    // Its extraction rules also keep the app's files out of a device-to-device transfer, which
    // `allowBackup: false` does not stop on Android 12 and later.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default config;
