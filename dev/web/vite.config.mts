import { defineConfig, mergeConfig } from 'vite';
import { createBaseConfig } from '../../web/vite.base.mts';

const target = `http://127.0.0.1:${process.env.DEV_API_PORT ?? 3000}`;

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    publicDir: '../../web/public',
    clearScreen: false,
    server: {
      port: Number(process.env.DEV_WEB_PORT ?? 5173),
      strictPort: true,
      proxy: { '/api': { target, ws: true }, '/dev/': { target } },
    },
  }),
);
