// Builds webViewPage.ts into one self-contained HTML string that the phone app bundles.
import { writeFile } from 'node:fs/promises';
import { defineConfig, type Plugin } from 'vite';

const OUTPUT_URL = new URL('../../src/assets/map/webViewPage.generated.json', import.meta.url);
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

const inlinePagePlugin: Plugin = {
  name: 'inline-page',
  enforce: 'post',
  async generateBundle(_options, bundle) {
    const files = Object.values(bundle);
    const html = [
      '<!doctype html><meta charset="utf-8">',
      '<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">',
      `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
      ...files.flatMap(file => (file.type === 'asset' ? `<style>${file.source}</style>` : [])),
      '<body>',
      ...files.flatMap(file => (file.type === 'chunk' ? `<script>${file.code}</script>` : [])),
    ].join('');
    await writeFile(OUTPUT_URL, `${JSON.stringify({ html })}\n`);
  },
};

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [inlinePagePlugin],
  build: {
    write: false,
    target: 'es2019',
    lib: { entry: 'webViewPage.ts', formats: ['iife'], name: 'webViewPage' },
    rolldownOptions: { output: { comments: { legal: true } } },
  },
});
