import type { Migration } from 'kysely';
import * as catalogue from './001_catalogue';
import * as accounts from './002_accounts';
import * as battles from './003_battles';
import * as pronunciation from './004_pronunciation';

export const migrations: Record<string, Migration> = {
  '001_catalogue': catalogue,
  '002_accounts': accounts,
  '003_battles': battles,
  '004_pronunciation': pronunciation,
};
