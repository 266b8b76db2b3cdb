import { generateSW } from 'workbox-build';
import { MEDIA_CACHE } from '../lib/media/browser-cache-name';

// The functions below are copied into the worker as text, so they can use nothing from this file.
void generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // A new release takes over at once, and pages always come from the network while there is one.
  skipWaiting: true,
  clientsClaim: true,
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: {
        precacheFallback: { fallbackURL: 'index.html' },
        // A network that hangs, or a proxy with no server behind it, is no better than none.
        plugins: [
          {
            requestWillFetch: async ({ request }) =>
              new Request(request, { signal: AbortSignal.timeout(5000) }),
            fetchDidSucceed: async ({ response }) => {
              if (response.status >= 500) throw new Error(response.statusText);
              return response;
            },
          },
        ],
      },
    },
    {
      urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/media/'),
      handler: 'CacheFirst',
      options: {
        cacheName: MEDIA_CACHE,
        rangeRequests: true,
        matchOptions: { ignoreVary: true },
        cacheableResponse: { statuses: [200] },
        expiration: { maxEntries: 600, purgeOnQuotaError: true },
      },
    },
  ],
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
