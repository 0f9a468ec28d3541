import type { PluginOption } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/**
 * Emits the web manifest, and a service worker that precaches the whole build. A new release's
 * worker waits until the user installs it or the last tab closes, so open tabs keep their chunks.
 */
export function createServiceWorkerPlugin(): PluginOption {
  return VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Tocsin',
      short_name: 'Tocsin',
      description:
        'Horaires, remplacements, équipements et prévention des services de sécurité incendie',
      lang: 'fr-CA',
      theme_color: '#D7141A',
      background_color: '#F9F9F9',
      icons: [192, 512].map(size => ({
        src: `/icon-${size}.png`,
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose: 'any maskable',
      })),
    },
    workbox: {
      globPatterns: ['index.html', 'static/**/*.{js,mjs,css,woff2,svg,png,webp,json}'],
      dontCacheBustURLsMatching: /^static\//,
      maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
      navigateFallbackDenylist: [/^\/api\//],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
    },
  });
}
