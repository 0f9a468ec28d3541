import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

/** Libraries ship their browser code in `.web.*` files. The app itself has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Libraries require these inside try/catch, and work without them. */
const OPTIONAL_DEPENDENCIES = [
  'expo-font',
  'react-native-reanimated',
  '@react-native-vector-icons/get-image',
  // Paper's icons. The app imports the package's /static entry point.
  '@react-native-vector-icons/material-design-icons',
  '@expo/vector-icons/MaterialCommunityIcons',
  'react-native-vector-icons/MaterialCommunityIcons',
  'moment',
];

const libraryOptions = {
  external: OPTIONAL_DEPENDENCIES,
  // react-native-calendars and react-native-toast-message ship JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
  // expo-modules-core imports types as values.
  shimMissingExports: true,
} as const;

/** What react-native-web needs, in development and in production. */
export function createBaseConfig(mode: string): UserConfig {
  return {
    plugins: [react()],
    define: {
      global: 'globalThis',
      __DEV__: mode === 'development',
      'process.env.EXPO_OS': '"web"',
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { ...libraryOptions, resolve: { extensions: EXTENSIONS } } },
    build: { rolldownOptions: libraryOptions },
  };
}
