import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { createIconFontPlugin } from './iconFontPlugin.mts';
import { createServiceWorkerPlugin } from './serviceWorkerPlugin.mts';
import { createBaseConfig } from './vite.base.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    logLevel: 'warn',
    plugins: [createIconFontPlugin(), createServiceWorkerPlugin(), compression()],
    // The default directory, /assets, is the URL of a screen. The CSP forbids inlined fonts.
    build: { assetsDir: 'static', assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
  }),
);
