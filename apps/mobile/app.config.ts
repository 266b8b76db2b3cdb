import type { ExpoConfig } from 'expo/config';

const VIOLET = '#5B0CED';

const config: ExpoConfig = {
  name: 'Veteran Fitness',
  slug: 'veteran-fitness',
  scheme: 'veteranfitness',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.veteranfitness.app', supportsTablet: true },
  android: {
    package: 'org.veteranfitness.app',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: VIOLET },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-secure-store',
    'expo-video',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: VIOLET }],
  ],
};

export default config;
