import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Seasickness',
  slug: 'seasickness-comfort-calculator',
  scheme: 'seasickness',
  platforms: ['ios', 'android'],
  plugins: ['expo-router'],
};

export default config;
