import { matchLanguage } from '@rootling/domain';
import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { loadLocale } from '../locales';
import type { Adapters } from '../services/interfaces';
import { openServices, type Services } from '../services/openServices';
import { NewerFormatError } from '../services/storage/format';

export type StartupProblem = 'openElsewhere' | 'newerFormat' | 'readFailed';
type StartupState =
  { stage: 'loading'; shouldTakeOver: boolean } | { stage: StartupProblem } | { stage: 'ready'; services: Services };

async function openStoredData(
  adapters: Adapters,
  shouldTakeOver: boolean,
  onLockLost: () => void,
): Promise<StartupState> {
  let pendingServices: Promise<Services> | undefined;
  function handleLockLost(): void {
    pendingServices?.then(
      ({ account }) => account.close(),
      () => undefined,
    );
    onLockLost();
  }

  try {
    if (adapters.instanceLock && !(await adapters.instanceLock.acquireLock(shouldTakeOver, handleLockLost)))
      return { stage: 'openElsewhere' };
    pendingServices = openServices(adapters);
    return { stage: 'ready', services: await pendingServices };
  } catch (error) {
    return { stage: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed' };
  }
}

async function loadInitialLanguage(adapters: Adapters, i18n: I18n, state: StartupState): Promise<void> {
  const store = state.stage === 'ready' ? state.services.account.workspace.get().store : undefined;
  const language = store?.snapshot.get().settings.displayLang ?? matchLanguage(adapters.getDeviceLanguageTags());
  // A browser that cannot fetch the locale starts in English.
  await loadLocale(i18n, language).then(
    () => i18n.changeLanguage(language),
    () => undefined,
  );
}

/** Opens the stored data and loads its language. `restart` tries again, taking over from any other tab. */
export function useStartup(adapters: Adapters, i18n: I18n): { state: StartupState; restart: () => void } {
  const [state, setState] = useState<StartupState>({ stage: 'loading', shouldTakeOver: false });

  useEffect(() => {
    if (state.stage !== 'loading') return;
    void openStoredData(adapters, state.shouldTakeOver, () => setState({ stage: 'openElsewhere' })).then(
      async (opened) => {
        await loadInitialLanguage(adapters, i18n, opened);
        // The lock can be lost while the data and the locale load.
        setState((current) => (current === state ? opened : current));
      },
    );
  }, [adapters, i18n, state]);

  return { state, restart: () => setState({ stage: 'loading', shouldTakeOver: true }) };
}
