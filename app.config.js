const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const { version } = require('./package.json');
const colors = require('./src/lib/theme/colors.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.daybraid';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

/** Declared by expo-notifications' badge library. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Returns the config of the Expo project at `projectRoot`: this directory or dev/. */
module.exports = function createAppConfig({ projectRoot }) {
  function getAssetPath(fileName) {
    return path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  }

  // A mod that is registered before the listed plugins runs after theirs.
  return withoutPushEntitlement({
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
      // Without exact alarms a reminder may arrive after its event has begun. Android 12 grants
      // the first; Android 14 denies it by default, and grants the second to a calendar app.
      permissions: [
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.USE_EXACT_ALARM',
      ],
      // Expo's template and libraries declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
        ...BADGE_PERMISSIONS,
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      // The text is English, so a phone set to a right-to-left language must not mirror it.
      ['expo-localization', { supportsRTL: false }],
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
  });
};
