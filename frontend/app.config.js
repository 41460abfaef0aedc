const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('./package.json');

const BRAND_COLOR = '#17356b';
const DEFAULT_APP_ID = 'app.cavalcade.mobile';
const ENV_FILE_PATH = join(__dirname, '../.env');

// Xcode and Gradle evaluate this file too, without the environment of an npm script.
const fileSettings = existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) : {};

const {
  PUBLIC_URL,
  IOS_BUNDLE_ID,
  ANDROID_PACKAGE,
  APPLE_TEAM_ID,
  APPLE_SERVICES_ID,
  GOOGLE_WEB_CLIENT_ID,
  GOOGLE_IOS_CLIENT_ID,
  ANDROID_MAPS_API_KEY,
  IOS_CARPLAY,
} = { ...fileSettings, ...process.env };

const publicUrl = new URL(PUBLIC_URL || 'http://localhost:3000');

const locationOptions = {
  locationWhenInUsePermission:
    'Cavalcade uses your location to guide you along the route and to record your drives.',
  locationAlwaysAndWhenInUsePermission:
    'Cavalcade keeps guiding you while your phone is locked, only until you end the drive.',
  locationAlwaysPermission: false,
  // expo-location links CoreMotion, so the App Store refuses an upload without this text.
  motionUsagePermission:
    'Cavalcade’s location library supports motion activity, but the app never asks for it or reads it.',
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
};

const audioOptions = {
  microphonePermission: false,
  recordAudioAndroid: false,
  enableBackgroundPlayback: true,
};

const imagePickerOptions = {
  cameraPermission: 'Cavalcade uses the camera to take photos of the vehicles in your garage.',
  photosPermission: 'Cavalcade adds the photos that you choose to the vehicles in your garage.',
  microphonePermission: false,
};

// The plugin also prepares the Podfile, so it runs even without a client id.
const googleSignInOptions = {
  iosUrlScheme: `com.googleusercontent.apps.${(GOOGLE_IOS_CLIENT_ID || 'unconfigured').split('.')[0]}`,
};

module.exports = {
  name: 'Cavalcade',
  slug: 'cavalcade',
  scheme: 'cavalcade',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID || DEFAULT_APP_ID,
    appleTeamId: APPLE_TEAM_ID || undefined,
    associatedDomains: [`applinks:${publicUrl.hostname}`],
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ANDROID_PACKAGE || DEFAULT_APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android allows only with this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: publicUrl.hostname, pathPrefix: '/d/' }],
      },
    ],
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_COLOR, output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-location', locationOptions],
    ['expo-audio', audioOptions],
    ['expo-image-picker', imagePickerOptions],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    ['react-native-nitro-google-signin', googleSignInOptions],
    'expo-apple-authentication',
    'expo-localization',
    ['./plugins/withCarDisplay', { hasCarPlay: IOS_CARPLAY === 'true' }],
  ],
  extra: {
    apiUrl: publicUrl.origin,
    appleServicesId: APPLE_SERVICES_ID,
    googleWebClientId: GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: GOOGLE_IOS_CLIENT_ID,
    hasAndroidMapKey: Boolean(ANDROID_MAPS_API_KEY),
  },
};
