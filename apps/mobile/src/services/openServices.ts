import { Account } from './account/Account';
import { BattleClient } from './battle/BattleClient';
import { ContentLibrary } from './ContentLibrary';
import type { Adapters } from './interfaces';
import { Observable } from './Observable';
import { StoredValue } from './storage/StoredValue';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Settings of this device, which do not sync. */
export interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  reminderHour: number | null;
}

export interface Services extends Adapters {
  account: Account;
  battles: BattleClient;
  library: ContentLibrary;
  preferences: StoredValue<Preferences>;
  isOnline: Observable<boolean>;
}

export async function openServices(adapters: Adapters): Promise<Services> {
  const [account, preferences] = await Promise.all([
    Account.open(adapters),
    StoredValue.open<Preferences>(adapters.storage, 'preferences', { theme: 'system', reminderHour: null }),
  ]);
  return {
    ...adapters,
    account,
    preferences,
    battles: new BattleClient(adapters),
    library: new ContentLibrary(adapters),
    isOnline: new Observable(true),
  };
}
