import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { createIconFontPlugin } from './iconFontPlugin.mts';
import { createServiceWorkerPlugin } from './serviceWorkerPlugin.mts';
import { createBaseConfig } from './vite.base.mts';

/** These packages declare no `sideEffects`, so their unused components would be bundled. */
const SIDE_EFFECT_RULES = [
  /node_modules\/react-native-calendars\//,
  /node_modules\/react-native-gesture-handler\/.*\/(components\/|handlers\/\w+Handler\.)/,
].map(test => ({ test, sideEffects: false }));

/** The first load is a few large chunks, which the browser compiles in parallel. */
const CHUNK_GROUPS = [
  { name: 'framework', tags: ['$initial'], test: /node_modules\/(react-dom|react-native-web)\// },
  { name: 'libraries', tags: ['$initial'], test: /node_modules/ },
  { name: 'app', tags: ['$initial'] },
];

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    logLevel: 'warn',
    plugins: [createIconFontPlugin(), createServiceWorkerPlugin(), compression()],
    build: {
      // The default directory, /assets, is the URL of a screen. The CSP forbids inlined fonts.
      assetsDir: 'static',
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 1500,
      rolldownOptions: {
        treeshake: { moduleSideEffects: SIDE_EFFECT_RULES },
        output: { codeSplitting: { groups: CHUNK_GROUPS } },
      },
    },
  }),
);
