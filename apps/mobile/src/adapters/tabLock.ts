import type { InstanceLock } from '../services/interfaces';

const LOCK_NAME = 'rootling-storage';

/** Holds the Web Lock until the tab closes or another tab steals it. */
function requestWebLock(shouldTakeOver: boolean): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, shouldTakeOver ? { steal: true } : { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

export function createTabLock(): InstanceLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  return {
    async acquireLock(shouldTakeOver, onLost) {
      // Web Locks need HTTPS or localhost. Elsewhere the newest tab takes over without asking.
      if (window.isSecureContext && !(await requestWebLock(shouldTakeOver))) return false;
      channel.postMessage('acquired');
      channel.onmessage = onLost;
      return true;
    },
  };
}
