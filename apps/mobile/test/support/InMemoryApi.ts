import {
  ApiError,
  DEFAULT_SETTINGS,
  mergeChanges,
  SYNC_PAGE_SIZE,
  type Profile,
  type StoredRecord,
} from '@rootling/domain';
import { endpoints, parseSyncChanges } from '@rootling/domain/contracts';
import type { Api } from '../../src/services/interfaces';

interface StoredAccount {
  profile: Profile;
  /** In revision order. */
  storedRecords: StoredRecord[];
  restampedChangeIds: string[];
}

const CANNED_REPLIES = {
  getHealth: { status: 'ok', hasVoice: false },
  getCatalogueUpdates: { revision: 0, words: [], morphemes: [], grammarItems: [] },
  lookUpWord: { word: null, suggestions: [] },
  listFollowing: { users: [], next: null },
  listFollowers: { users: [], next: null },
  getRankings: { entries: [], own: null, next: null, resetsAt: 0 },
  askTutor: {
    answer: 'A canned answer.',
    source: 'catalogue',
    wordIds: [],
    aiUsage: { day: '2027-03-01', count: 1, limit: 20 },
  },
  createPhotoQuestions: { questions: [], words: [], aiUsage: { day: '2027-03-01', count: 1, limit: 20 } },
  scorePronunciation: { score: 90, heard: 'inspect', passed: true },
  checkSentence: { problems: [] },
};

/** The REST interface without a server: accounts and sync in memory, and canned replies for the rest. */
export class InMemoryApi implements Api {
  isOffline = false;
  readonly accountsByToken = new Map<string, StoredAccount>();
  private readonly accountsByHandle = new Map<string, StoredAccount>();
  private sessionCount = 0;

  createSession(handle: string) {
    const uid = `00000000-0000-4000-8000-${String(this.accountsByHandle.size).padStart(12, '0')}`;
    const account = this.accountsByHandle.get(handle) ?? {
      profile: {
        ...DEFAULT_SETTINGS,
        uid,
        handle,
        rating: 1000,
        weeklyPoints: 0,
        startBand: 2,
        premium: false,
        createdAt: 0,
        followerCount: 0,
        followingCount: 0,
        aiUsage: { day: '2027-03-01', count: 0, limit: 20 },
      },
      storedRecords: [],
      restampedChangeIds: [],
    };
    const sessionToken = `token-${this.sessionCount++}`;
    this.accountsByHandle.set(handle, account);
    this.accountsByToken.set(sessionToken, account);
    return { sessionToken, profile: account.profile };
  }

  getSpeechUrl = (text: string) => `memory:${text}`;

  async callEndpoint(name, input, { sessionToken = '' } = {}) {
    if (this.isOffline) throw new ApiError('offline', 'isOffline is set');
    const account = this.accountsByToken.get(sessionToken);
    if (!account && !endpoints[name].access) throw new ApiError('unauthorized', 'The session token is unknown');
    const handlers = {
      getProfile: () => ({ profile: account.profile }),
      signOut: () => this.accountsByToken.delete(sessionToken) && {},
      syncCards: (request) => this.syncRecords(account, request, 'account'),
      syncGuest: (request) => this.syncRecords(account, request, 'guest'),
    };
    return endpoints[name].output.parse(handlers[name]?.(endpoints[name].input.parse(input)) ?? CANNED_REPLIES[name]);
  }

  private syncRecords(account: StoredAccount, request, source) {
    const { changes, refused } = parseSyncChanges(request.changes, source);
    const revision = account.storedRecords.at(-1)?.revision ?? 0;
    const { writes, corrections } = mergeChanges({ ...account, revision }, changes, Infinity);
    const writtenIds = new Set(writes.map(({ record }) => record.kind + record.key));
    account.storedRecords = [
      ...account.storedRecords.filter(({ record }) => !writtenIds.has(record.kind + record.key)),
      ...writes,
    ];

    const page = account.storedRecords.filter((stored) => stored.revision > request.cursor).slice(0, SYNC_PAGE_SIZE);
    return {
      acknowledged: changes.map(({ changeId }) => changeId),
      refused,
      records: [...corrections, ...page].map(({ record }) => record),
      cursor: page.at(-1)?.revision ?? request.cursor,
      hasMore: page.length === SYNC_PAGE_SIZE,
    };
  }
}
