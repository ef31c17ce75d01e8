import { randomUUID } from 'node:crypto';
import {
  createMatch,
  DEFAULT_SETTINGS,
  getStartBand,
  pairPlayers,
  SEARCH_TIMEOUT_MS,
  type Entrant,
  type Language,
  type Match,
  type Pair,
} from '@rootling/domain';
import type { BattlePlayer, ServerMessage, ServerMessageOf } from '@rootling/domain/contracts';
import { abortBattles, insertBattles } from '../../models/battles';
import { isFollowing } from '../../models/follows';
import {
  deletePresence,
  deletePresencesOfDeadServers,
  findPresence,
  insertPresence,
  listChallengers,
  listWaitingPlayers,
  startWaiting,
  stopWaiting,
  type Presence,
} from '../../models/presence';
import type { Database } from '../../models/schema';
import type { ServerContext } from '../context';

/** Making questions takes CPU time, so a long queue is paired over several passes. */
const MAX_MATCHES_PER_PASS = 50;

type SearchEndReason = ServerMessageOf<'searchEnded'>['reason'];

function getPublicFields({ uid, handle, rating }: Presence): BattlePlayer {
  return { uid, handle, rating };
}

function createEntrant({ uid, handle, rating, language, settings }: Presence): Entrant {
  const studySettings = settings ?? DEFAULT_SETTINGS;
  return {
    uid,
    handle,
    rating,
    language: language ?? studySettings.displayLang,
    startBand: getStartBand(studySettings),
  };
}

/** Changes to who is online, queued and challenged. Its `messages` and `matches` take effect after the commit. */
export class LobbyTransaction {
  readonly messages: { uid: string; message: ServerMessage }[] = [];
  readonly matches: Match[] = [];

  constructor(
    private readonly transaction: Database,
    private readonly context: ServerContext,
    private readonly serverId: number,
  ) {}

  async connectPlayer(
    uid: string,
  ): Promise<{ connectionId: number; battleId: string | null; challengers: BattlePlayer[] }> {
    await this.cancelSearch(uid);
    const connectionId = await insertPresence(this.transaction, uid, this.serverId);
    return {
      connectionId,
      battleId: (await findPresence(this.transaction, uid))?.battleId ?? null,
      challengers: (await listChallengers(this.transaction, [uid])).map(getPublicFields),
    };
  }

  async disconnectPlayer(uid: string, connectionId: number): Promise<void> {
    const presence = await deletePresence(this.transaction, uid, connectionId);
    if (presence) await this.withdrawPlayers([presence], 'opponentOffline');
  }

  /** Returns the players whose match has been aborted. */
  async removeDeadServers(): Promise<string[]> {
    const players = await deletePresencesOfDeadServers(this.transaction);
    await this.withdrawPlayers(players, 'opponentOffline');
    return abortBattles(
      this.transaction,
      players.map(({ uid }) => uid),
      this.context.getTime(),
    );
  }

  async joinQueue(uid: string, language: Language | undefined): Promise<void> {
    const player = await this.prepareSearch(uid, language);
    if (player) await startWaiting(this.transaction, player);
  }

  async sendChallenge(uid: string, opponentUid: string, language: Language | undefined): Promise<void> {
    const player = await this.prepareSearch(uid, language);
    if (!player) return;
    const opponent = await findPresence(this.transaction, opponentUid);
    if (!(await isFollowing(this.transaction, uid, opponentUid))) return this.endSearches([player], 'notFollowed');
    if (!opponent) return this.endSearches([player], 'opponentOffline');
    if (opponent.battleId) return this.endSearches([player], 'opponentBusy');
    if (opponent.challengedUid === uid) return this.createMatches([[opponent, player]]);

    await startWaiting(this.transaction, { ...player, challengedUid: opponentUid });
    this.messages.push({
      uid: opponentUid,
      message: { type: 'challenged', challenger: getPublicFields(player) },
    });
  }

  async acceptChallenge(uid: string, challengerUid: string, language: Language | undefined): Promise<void> {
    const player = await this.prepareSearch(uid, language);
    if (!player) return;
    const challenger = await findPresence(this.transaction, challengerUid);
    if (challenger?.challengedUid === uid && !this.hasTimedOut(challenger))
      await this.createMatches([[challenger, player]]);
    else await this.endSearches([player], 'expired');
  }

  async declineChallenge(uid: string, challengerUid: string): Promise<void> {
    const challenger = await findPresence(this.transaction, challengerUid);
    if (challenger?.challengedUid === uid) await this.endSearches([challenger], 'declined');
  }

  async cancelSearch(uid: string): Promise<Presence | undefined> {
    const player = await findPresence(this.transaction, uid);
    if (player?.waitingSince) await this.endSearches([player]);
    return player;
  }

  /** Times out the searches that are too old, and pairs the rest of the queue. */
  async processQueue(): Promise<void> {
    const players = await listWaitingPlayers(this.transaction);
    await this.endSearches(
      players.filter((player) => this.hasTimedOut(player)),
      'timeout',
    );
    const queuedPlayers = players.filter((player) => !player.challengedUid && !this.hasTimedOut(player));
    await this.createMatches(pairPlayers(queuedPlayers, this.context.getTime()).slice(0, MAX_MATCHES_PER_PASS));
  }

  private hasTimedOut({ waitingSince }: Presence): boolean {
    return waitingSince !== null && this.context.getTime() - waitingSince >= SEARCH_TIMEOUT_MS;
  }

  /** Ends the player's earlier search, and returns them ready for a new one unless they are in a match. */
  private async prepareSearch(uid: string, language: Language | undefined): Promise<Presence | undefined> {
    const player = await this.cancelSearch(uid);
    if (!player?.battleId)
      return (
        player && { ...player, language: language ?? null, challengedUid: null, waitingSince: this.context.getTime() }
      );
    this.messages.push({
      uid,
      message: { type: 'error', code: 'already_in_match', message: 'The account is already in a match' },
    });
    return undefined;
  }

  /** Without a `reason` the searchers themselves are not told. */
  private async endSearches(
    players: readonly Pick<Presence, 'uid' | 'challengedUid'>[],
    reason?: SearchEndReason,
  ): Promise<void> {
    if (players.length === 0) return;
    await stopWaiting(
      this.transaction,
      players.map(({ uid }) => uid),
    );
    for (const { uid, challengedUid } of players) {
      if (challengedUid) this.messages.push({ uid: challengedUid, message: { type: 'challengeWithdrawn', uid } });
      if (reason) this.messages.push({ uid, message: { type: 'searchEnded', reason } });
    }
  }

  /** Ends the searches of `players`, and the challenges that others have sent them. */
  private async withdrawPlayers(
    players: readonly Pick<Presence, 'uid' | 'challengedUid'>[],
    reason: SearchEndReason,
  ): Promise<void> {
    if (players.length === 0) return;
    await this.endSearches(players);
    await this.endSearches(
      await listChallengers(
        this.transaction,
        players.map(({ uid }) => uid),
      ),
      reason,
    );
  }

  private async createMatches(pairs: readonly Pair<Presence>[]): Promise<void> {
    if (pairs.length === 0) return;
    await this.withdrawPlayers(pairs.flat(), 'opponentBusy');
    const { catalogue } = await this.context.catalogueCache.getSnapshot();
    const now = this.context.getTime();
    const matches = pairs.map(([first, second]) =>
      createMatch(randomUUID(), [createEntrant(first), createEntrant(second)], catalogue, Math.random, now),
    );
    await insertBattles(this.transaction, matches, this.serverId, now);
    this.matches.push(...matches);
  }
}
