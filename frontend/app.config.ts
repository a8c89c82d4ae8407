import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

// Native resources take no HSL, so these repeat `primary` and `background` of lib/theme.ts.
const BLUE = '#2563eb';
const PAGE = { light: '#f1f5f9', dark: '#0b111e' };

const APP_ID = process.env.APP_ID || 'nl.buurtbaken.app';
const server = new URL(process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost');
/** Phones hand only https links to an app. */
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

const REASONS = {
  nl: {
    NSCameraUsageDescription: 'Met de camera maak je een foto bij je melding of evenement.',
    NSLocationWhenInUseUsageDescription:
      'Met je locatie vinden we je buurt en zet je een melding op de juiste plek.',
    NSPhotoLibraryUsageDescription: 'Zo kies je een foto bij je melding, evenement of feedback.',
  },
  en: {
    NSCameraUsageDescription: 'The camera lets you take a photo for your report or event.',
    NSLocationWhenInUseUsageDescription:
      'Your location finds your neighbourhood and puts a report in the right place.',
    NSPhotoLibraryUsageDescription:
      'This lets you choose a photo for your report, event or feedback.',
  },
};

const camera = {
  cameraPermission: REASONS.nl.NSCameraUsageDescription,
  microphonePermission: false,
};

const config: ExpoConfig = {
  name: 'Buurtbaken',
  slug: 'buurtbaken',
  version,
  scheme: 'buurtbaken',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BLUE,
  icon: './assets/icon.png',
  locales: { nl: { ios: REASONS.nl }, en: { ios: REASONS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would carry cached reports and chats off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
    })),
  },
  web: { output: 'single', lang: 'nl', favicon: './assets/favicon.png' },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-web-browser',
    ['expo-camera', { ...camera, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { ...camera, photosPermission: REASONS.nl.NSPhotoLibraryUsageDescription },
    ],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.nl.NSLocationWhenInUseUsageDescription,
        locationFullAccuracyPermission: REASONS.nl.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BLUE, enableRemoteNotifications: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
  ],
  experiments: {
    baseUrl: '/app',
    reactCompiler: true,
    // Otherwise all code that two lazy screens share is loaded before the first screen.
    chunking: { mode: 'granular' },
  },
};

export default config;
