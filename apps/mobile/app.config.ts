import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.sotto.messenger';

// The theme's `background` token, so that the splash screen fades into the first screen.
const LIGHT_BACKGROUND_COLOR = '#FBF7F4';
const DARK_BACKGROUND_COLOR = '#141110';
const ACCENT_COLOR = '#E46C53';

const FACE_ID_REASON = 'Sotto uses Face ID so you can unlock it without typing your passcode.';
const CAMERA_REASON = 'Sotto uses the camera so you can take photos and videos to send.';
const MICROPHONE_REASON = 'Sotto uses the microphone so you can record voice notes and videos.';
// Never shown, as the system picker needs no permission. The App Store requires it of any app that
// links the Photos framework.
const PHOTO_LIBRARY_REASON = 'Sotto sees only the photos and videos that you choose to send.';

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
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
    // The project template and library manifests can request these, and the app needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.ACCESS_MEDIA_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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
    // Its backup rules cover only its own items. `withBackupRules` excludes everything.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_REASON }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
        photosPermission: PHOTO_LIBRARY_REASON,
      },
    ],
    // expo-video's plugin is omitted: it only turns on background playback and picture-in-picture.
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_REASON,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'messages' },
    ],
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

/**
 * Applies the rules in modules/sotto-privacy. On Android 12 and later, `allowBackup: false` does
 * not stop a device-to-device transfer.
 */
const withBackupRules: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/sotto_backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/sotto_data_extraction_rules';
    return manifestConfig;
  });

/** Firebase collects no analytics, and does not register until the app requests a push token. */
const withFirebaseRestrictions: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (manifestConfig) => {
    const { addMetaDataItemToMainApplication: addMetaData } = AndroidConfig.Manifest;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaData(application, 'firebase_analytics_collection_deactivated', 'true');
    addMetaData(application, 'firebase_messaging_auto_init_enabled', 'false');
    return manifestConfig;
  });

export default withFirebaseRestrictions(withBackupRules(config));
