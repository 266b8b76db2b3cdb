/** The page fills this cache and the service worker answers from it. */
export const MEDIA_CACHE = 'media-v1';
