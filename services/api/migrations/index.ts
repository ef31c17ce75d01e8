import type { Migration } from 'kysely';
import * as catalogue from './001_catalogue';
import * as accounts from './002_accounts';

export const migrations: Record<string, Migration> = {
  '001_catalogue': catalogue,
  '002_accounts': accounts,
};
