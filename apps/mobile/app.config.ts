import type { ExpoConfig } from 'expo/config';
import palette from './constants/palette.json';

const APP_ID = process.env.APP_ID ?? 'lk.lankainfo.app';
const LANGUAGES = ['en', 'si', 'ta'];
const { primary, primaryDeep } = palette.light;

/** Libraries and the template ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Lanka Info',
  slug: 'lanka-info',
  scheme: 'lankainfo',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: primary,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/mark.png', themeColor: primary },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: primary,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: primaryDeep },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: primary }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: LANGUAGES }],
  ],
  experiments: {
    typedRoutes: true,
    // Set for the web build alone, which shares its origin with API paths such as /alerts.
    baseUrl: process.env.WEB_BASE_URL,
  },
};

export default config;
