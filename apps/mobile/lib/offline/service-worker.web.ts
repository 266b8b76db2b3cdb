export function keepAppOffline(): void {
  // Browsers offer service workers only on HTTPS and localhost. Without one the app works, but needs the network to start.
  if (!__DEV__) navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined);
}
