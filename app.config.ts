import type {ExpoConfig} from 'expo/config';

const APPLICATION_ID = 'app.stillpost';

const config: ExpoConfig = {
  name: 'Stillpost',
  slug: 'stillpost',
  version: '0.2.0',
  scheme: 'stillpost',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    icon: {light: './assets/icon.png', dark: './assets/icon-dark.png'},
    bundleIdentifier: APPLICATION_ID,
    config: {usesNonExemptEncryption: false},
    // Lets the notification for a sign-in code through a Focus.
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F8ECFF',
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // Cached mail must not be copied to a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: {
          image: './assets/splash-icon-dark.png',
          backgroundColor: '#111216',
        },
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    'expo-web-browser',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#B81F76',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    'expo-iap',
    '@react-native-community/datetimepicker',
  ],
  extra: {eas: {projectId: process.env.EAS_PROJECT_ID}},
};

export default config;
