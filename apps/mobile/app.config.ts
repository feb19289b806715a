import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lanka Info',
  slug: 'lanka-info',
  scheme: 'lankainfo',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
  experiments: {
    typedRoutes: true,
    // Set for the web build alone, which shares its origin with API paths such as /alerts.
    baseUrl: process.env.WEB_BASE_URL,
  },
};

export default config;
