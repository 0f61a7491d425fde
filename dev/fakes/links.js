/** Returns the links service of a cold start with `initialUrl`. `openLink` delivers a later link. */
export function createFakeLinks(initialUrl) {
  const listeners = new Set();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openLink: (url) => listeners.forEach((listener) => listener(url)),
  };
}
