const path = require('node:path');

const { version } = require('./package.json');
const colors = require('./src/lib/theme/colors.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.daybraid';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

/** Returns the config of the Expo project at `projectRoot`: this directory or dev/. */
module.exports = function createAppConfig({ projectRoot }) {
  function getAssetPath(fileName) {
    return path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  }

  return {
    name: 'Daybraid',
    slug: 'daybraid',
    description: 'Your work and personal Google calendars and tasks, in one day.',
    version,
    scheme: 'daybraid',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: colors.light.background,
    primaryColor: colors.light.primary,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: BUILD_NUMBER,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      privacyManifests: { NSPrivacyTracking: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(BUILD_NUMBER),
      // A restored database would list accounts whose session did not move with it.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
        backgroundColor: colors.light.primary,
      },
      // Without it, Android 12 and later may deliver a reminder after its event has begun.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Expo's template and libraries declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-localization',
      'expo-sqlite',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-notifications',
        { icon: getAssetPath('notification-icon.png'), color: colors.light.primary },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: colors.light.background,
          dark: { backgroundColor: colors.dark.background },
        },
      ],
    ],
    extra: { apiUrl: process.env.API_URL },
  };
};
