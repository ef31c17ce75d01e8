import { get, set } from 'idb-keyval';
import type { PlatformAdapters } from '../services/interfaces';
import { createTabLock } from './tabLock';

/** The API serves the web build, so by default they share an origin. */
export function getApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || window.location.origin;
}

export const platformAdapters: PlatformAdapters = {
  instanceLock: createTabLock(),
  documentCache: { readDocument: get, writeDocument: set },
  playHaptic: () => undefined,

  exportCsvFile(name, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
