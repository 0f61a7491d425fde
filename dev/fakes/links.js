/** Treats a page load of `/add?…` as a cold start with `nextmost://add?…`. */
export function createFakeLinks() {
  const { pathname, search } = window.location;
  const initialUrl = pathname === '/' ? null : `nextmost:/${pathname}${search}`;
  // A reload is a cold start without a link.
  window.history.replaceState(null, '', '/');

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
