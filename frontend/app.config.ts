import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Buurtbaken',
  slug: 'buurtbaken',
  version: '0.1.0',
  scheme: 'buurtbaken',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'nl' },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
