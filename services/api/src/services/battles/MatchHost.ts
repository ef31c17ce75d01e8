import {
  applyMatchEvent,
  getNextDeadline,
  listStateMessages,
  PLAYER_INDEXES,
  type Match,
  type MatchEvent,
  type MatchOutcome,
  type Pair,
  type PlayerAction,
} from '@rootling/domain';
import type { ServerMessage } from '@rootling/domain/contracts';
import pLimit from 'p-limit';
import { settleBattle } from '../../models/battles';
import type { ServerContext } from '../context';
import { createResultMessage } from './createResultMessage';

/** Leaves most of the database pool to other requests when many matches end together. */
const MAX_CONCURRENT_SETTLEMENTS = 3;
const SETTLEMENT_RETRY_DELAY_MS = 1000;

export type SendToPlayer = (uid: string, message: ServerMessage) => void;

interface HostedMatch {
  match: Match;
  /** Each player's latest connection. An action from an earlier one can arrive late from another server. */
  connectionIds: Pair<number>;
}

/** Runs this server's matches: it feeds the state machine with actions and time, and settles each outcome. */
export class MatchHost {
  private readonly matchesByUid = new Map<string, HostedMatch>();
  private readonly limitSettlements = pLimit(MAX_CONCURRENT_SETTLEMENTS);

  constructor(
    private readonly context: ServerContext,
    private readonly sendToPlayer: SendToPlayer,
  ) {}

  hasPlayer(uid: string): boolean {
    return this.matchesByUid.has(uid);
  }

  startMatch(match: Match): void {
    const hosted: HostedMatch = { match, connectionIds: [0, 0] };
    for (const playerIndex of PLAYER_INDEXES) {
      const { uid } = match.players[playerIndex].profile;
      this.matchesByUid.set(uid, hosted);
      for (const message of listStateMessages(match, playerIndex, this.context.getTime()))
        this.sendToPlayer(uid, message);
    }
  }

  applyAction(uid: string, connectionId: number, action: PlayerAction): void {
    const hosted = this.matchesByUid.get(uid);
    if (!hosted) return;
    const playerIndex = hosted.match.players[0].profile.uid === uid ? 0 : 1;
    if (connectionId < hosted.connectionIds[playerIndex]) return;
    hosted.connectionIds[playerIndex] = connectionId;
    this.applyEvent(hosted, { ...action, playerIndex });
  }

  advanceTime(): void {
    const now = this.context.getTime();
    for (const hosted of this.matchesByUid.values()) {
      if (getNextDeadline(hosted.match) <= now) this.applyEvent(hosted, { type: 'tick' });
    }
  }

  /** Forgets the matches of `uids`, or all matches, without settling them. */
  dropMatches(uids: Iterable<string> = this.matchesByUid.keys()): void {
    for (const uid of uids) this.matchesByUid.delete(uid);
  }

  private applyEvent(hosted: HostedMatch, event: MatchEvent): void {
    if (hosted.match.outcome) return;
    const { match, messages } = applyMatchEvent(hosted.match, event, this.context.getTime());
    hosted.match = match;
    for (const { playerIndex, message } of messages) this.sendToPlayer(match.players[playerIndex].profile.uid, message);
    if (match.outcome) void this.settleMatch(hosted, match.outcome, this.context.getTime());
  }

  private async settleMatch(hosted: HostedMatch, outcome: MatchOutcome, endedAt: number): Promise<void> {
    const listRemainingUids = (): string[] =>
      hosted.match.players.map((player) => player.profile.uid).filter((uid) => this.matchesByUid.get(uid) === hosted);
    try {
      const battle = await this.limitSettlements(() =>
        settleBattle(this.context.database, hosted.match, outcome, endedAt),
      );
      const uids = listRemainingUids();
      this.dropMatches(uids);
      for (const uid of uids) this.sendToPlayer(uid, createResultMessage(battle, uid));
    } catch (error) {
      if (listRemainingUids().length === 0) return;
      this.context.logger.error({ err: error }, 'settling a battle failed; retrying');
      setTimeout(() => void this.settleMatch(hosted, outcome, endedAt), SETTLEMENT_RETRY_DELAY_MS).unref();
    }
  }
}
