import { REPLACED_CLOSE_CODE, type Language } from '@rootling/domain';
import type { BattlePlayer, ClientMessage, ServerMessage } from '@rootling/domain/contracts';
import type { Adapters, BattleSocket } from '../interfaces';
import { Observable } from '../Observable';
import { applyServerMessage, INITIAL_BATTLE_STATE, type BattleState } from './battleState';

/** After this much silence the client pings, and after as much again it reconnects. */
const SILENCE_TIMEOUT_MS = 4000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a signed-in learner's socket open, so that challenges arrive anywhere in the app, and tracks the battle. */
export class BattleClient {
  readonly state = new Observable(INITIAL_BATTLE_STATE);
  private sessionToken: string | undefined;
  private socket: BattleSocket | undefined;
  /** Either the silence timeout or the reconnection delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isLeavePending = false;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  constructor(private readonly adapters: Pick<Adapters, 'openBattleSocket' | 'getMoment'>) {}

  /** Undefined disconnects. */
  setSession(sessionToken: string | undefined): void {
    this.closeSocket();
    this.sessionToken = sessionToken;
    this.state.set(INITIAL_BATTLE_STATE);
    this.connect();
  }

  /** Does nothing while a socket is open or opening. */
  connect(): void {
    if (this.socket || !this.sessionToken) return;
    this.socket = this.adapters.openBattleSocket(this.sessionToken, {
      onMessage: (message) => this.handleMessage(message),
      onClose: (code) => this.handleDisconnection(code),
    });
    this.watchForSilence();
  }

  handleDisconnection(closeCode?: number): void {
    this.closeSocket();
    const { activity } = this.state.get();
    if (closeCode === REPLACED_CLOSE_CODE) return this.state.set({ ...INITIAL_BATTLE_STATE, connection: 'replaced' });

    this.updateState({
      connection: 'closed',
      challengers: [],
      activity: activity.stage === 'searching' ? { ...activity, stage: 'ended', reason: 'failed' } : activity,
    });
    this.startTimer(activity.stage === 'match' ? MIN_RECONNECT_DELAY_MS : this.reconnectDelayMs, () => this.connect());
    this.reconnectDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, this.reconnectDelayMs * 2);
  }

  /** Challenges `opponent`, or without one joins the worldwide queue. */
  startSearch(lang: Language, opponent?: BattlePlayer): void {
    this.sendMessage(opponent ? { type: 'challenge', uid: opponent.uid, lang } : { type: 'queue', lang }, {
      activity: { stage: 'searching', opponent },
    });
  }

  cancelSearch(): void {
    this.sendMessage({ type: 'cancel' }, { activity: { stage: 'idle' } });
  }

  acceptChallenge(challenger: BattlePlayer, lang: Language): void {
    this.sendMessage(
      { type: 'accept', uid: challenger.uid, lang },
      { challengers: this.listOtherChallengers(challenger), activity: { stage: 'searching', opponent: challenger } },
    );
  }

  declineChallenge(challenger: BattlePlayer): void {
    this.sendMessage({ type: 'decline', uid: challenger.uid }, { challengers: this.listOtherChallengers(challenger) });
  }

  chooseOption(choice: number): void {
    const { activity, connection } = this.state.get();
    if (connection !== 'open' || activity.stage !== 'match' || !activity.round) return;
    this.sendMessage(
      { type: 'answer', round: activity.round.number, choice },
      { activity: { ...activity, round: { ...activity.round, choice } } },
    );
  }

  /** When connected, the server answers with the result. Otherwise the client leaves as soon as it reconnects. */
  leaveMatch(): void {
    this.isLeavePending = this.state.get().connection !== 'open';
    if (this.isLeavePending) this.dismissActivity();
    else this.socket?.send({ type: 'leave' });
  }

  dismissActivity(): void {
    this.updateState({ activity: { stage: 'idle' } });
  }

  private listOtherChallengers({ uid }: BattlePlayer): BattlePlayer[] {
    return this.state.get().challengers.filter((challenger) => challenger.uid !== uid);
  }

  private updateState(changes: Partial<BattleState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }

  private sendMessage(message: ClientMessage, changes: Partial<BattleState>): void {
    this.updateState(changes);
    this.socket?.send(message);
  }

  private handleMessage(message: ServerMessage): void {
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.watchForSilence();
    this.state.set(applyServerMessage(this.state.get(), message, this.adapters.getMoment().at));
    if (message.type !== 'ready') return;

    const { activity } = this.state.get();
    if (this.isLeavePending) this.leaveMatch();
    else if (!message.battleId && activity.stage === 'match')
      this.socket?.send({ type: 'getResult', battleId: activity.battleId });
  }

  private watchForSilence(): void {
    this.startTimer(SILENCE_TIMEOUT_MS, () => {
      this.startTimer(SILENCE_TIMEOUT_MS, () => this.handleDisconnection());
      this.socket?.send({ type: 'ping' });
    });
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
  }
}
