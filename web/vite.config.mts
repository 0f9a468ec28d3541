import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { createIconFontPlugin } from './iconFontPlugin.mts';
import { createServiceWorkerPlugin } from './serviceWorkerPlugin.mts';
import { createBaseConfig } from './vite.base.mts';

/** Declares no `sideEffects`, so its unused components would bring lodash and recyclerlistview. */
const SIDE_EFFECT_RULES = [{ test: /node_modules\/react-native-calendars\//, sideEffects: false }];

/** A group includes its modules' imports. The two most opened screens then need no more requests. */
const CHUNK_GROUPS = [
  { name: 'framework', test: /node_modules\/(react-dom|react-native-web)\// },
  { name: 'mainScreens', test: /\/(Dashboard|Calendar)Screen\.tsx$/ },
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
