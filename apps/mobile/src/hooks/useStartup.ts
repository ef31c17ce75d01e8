import { matchLanguage } from '@rootling/domain';
import type { i18n as I18n } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { loadLocale } from '../locales';
import type { Adapters } from '../services/interfaces';
import { openServices, type Services } from '../services/openServices';
import { NewerFormatError } from '../services/storage/format';

export type StartupProblem = 'openElsewhere' | 'newerFormat' | 'readFailed';
type StartupState = { stage: 'loading' | StartupProblem } | { stage: 'ready'; services: Services };

async function openApp(adapters: Adapters, shouldTakeOver: boolean, onLockLost: () => void): Promise<StartupState> {
  let services: Services | undefined;
  let isLockLost = false;
  function handleLockLost(): void {
    isLockLost = true;
    services?.account.close();
    onLockLost();
  }

  try {
    if (adapters.instanceLock && !(await adapters.instanceLock.acquireLock(shouldTakeOver, handleLockLost)))
      return { stage: 'openElsewhere' };
    services = await openServices(adapters);
    if (!isLockLost) return { stage: 'ready', services };
    services.account.close();
    return { stage: 'openElsewhere' };
  } catch (error) {
    return { stage: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed' };
  }
}

/** Opens the stored data and loads its language. `restart` tries again, taking over from any other tab. */
export function useStartup(adapters: Adapters, i18n: I18n): { state: StartupState; restart: () => void } {
  const [state, setState] = useState<StartupState>({ stage: 'loading' });

  const start = useCallback(
    async (shouldTakeOver: boolean) => {
      const opened = await openApp(adapters, shouldTakeOver, () => setState({ stage: 'openElsewhere' }));
      const language =
        opened.stage === 'ready'
          ? opened.services.account.workspace.get().store.snapshot.get().settings.displayLang
          : matchLanguage(adapters.getDeviceLanguageTags());
      // A browser that cannot fetch the locale starts in English.
      await loadLocale(i18n, language).then(
        () => i18n.changeLanguage(language),
        () => undefined,
      );
      // The lock can be lost while the locale loads.
      setState((current) => (current.stage === 'loading' ? opened : current));
    },
    [adapters, i18n],
  );

  useEffect(() => void start(false), [start]);

  function restart(): void {
    setState({ stage: 'loading' });
    void start(true);
  }

  return { state, restart };
}
