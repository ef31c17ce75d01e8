import { readRankingPage } from '../models/rankings';
import type { ServerContext } from '../services/context';
import type { Handlers } from './handlers';

export function createRankingHandlers({ database, getTime }: ServerContext): Handlers<'getRankings'> {
  return { getRankings: (query, { uid }) => readRankingPage(database, uid, query, getTime()) };
}
