export function getDefaultApiUrl(): string {
  return location.origin;
}

export function prepareHost(): void {
  // The service worker caches the app itself, so that it starts with no connection.
  if (!__DEV__ && 'serviceWorker' in navigator) {
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  }
  // Another tab signed in or out. This tab's memory still holds the earlier account.
  addEventListener('storage', ({ key }) => {
    if (key === 'session-token') location.reload();
  });
}
