import type { DeepLinks } from '../../src/platform/DeepLinks';

export interface FakeDeepLinks extends DeepLinks {
  /** Delivers `url` to the running app. */
  openUrl(url: string): void;
}

export function createFakeDeepLinks(
  launchUrl: string | null = null,
): FakeDeepLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    openUrl: url => listeners.forEach(listener => listener(url)),
    subscribeToUrls(listener) {
      listeners.add(listener);
      if (launchUrl !== null) {
        listener(launchUrl);
      }
      return () => listeners.delete(listener);
    },
  };
}
