import type { PlayerAction } from '@rootling/domain';
import type { ClientMessage, ServerMessage } from '@rootling/domain/contracts';
import pLimit from 'p-limit';
import { findBattle } from '../../models/battles';
import { withLobbyLock } from '../../models/presence';
import { openServerChannel, type ServerChannel } from '../../models/serverChannel';
import type { ServerContext } from '../context';
import { createResultMessage } from './createResultMessage';
import { LobbyTransaction } from './LobbyTransaction';
import { MatchHost } from './MatchHost';

const CLOCK_INTERVAL_MS = 50;
const MAINTENANCE_INTERVAL_MS = 250;

/** A player's socket, as the transport presents it. */
export interface PlayerConnection {
  uid: string;
  send: (message: ServerMessage) => void;
  close: (reason: 'replaced' | 'unavailable') => void;
}

type ChannelMessage =
  | { type: 'toPlayer'; uid: string; message: ServerMessage }
  | { type: 'toMatch'; uid: string; connectionId: number; action: PlayerAction }
  | { type: 'connected'; uid: string; connectionId: number }
  | { type: 'aborted'; uid: string };

/**
 * Connects players to the lobby and to their matches. A match runs on the server that made it, and its players may be
 * connected to any server: whatever is not for this one goes out on the servers' channel.
 */
export class BattleService {
  private readonly connections = new Map<string, { connection: PlayerConnection; connectionId: number }>();
  /** One lobby task at a time keeps a player's messages in order, and keeps waiters for the lock out of the pool. */
  private readonly enqueueLobbyTask = pLimit(1);
  private readonly host: MatchHost;
  private channel: ServerChannel<ChannelMessage> | undefined;
  private timers: NodeJS.Timeout[] = [];
  private runningMaintenance: Promise<void> | undefined;

  constructor(private readonly context: ServerContext) {
    this.host = new MatchHost(context, (uid, message) => this.sendToPlayer(uid, message));
  }

  async start(): Promise<void> {
    await this.joinChannel();
    this.timers = [
      setInterval(() => this.host.advanceTime(), CLOCK_INTERVAL_MS),
      setInterval(() => {
        this.runningMaintenance ??= this.runMaintenance().finally(() => (this.runningMaintenance = undefined));
      }, MAINTENANCE_INTERVAL_MS),
    ];
  }

  /** The remaining servers, or this one after a restart, then abort its matches with no rating change. */
  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await this.runningMaintenance;
    const { channel } = this;
    this.dropAllPlayers();
    await channel?.close();
  }

  async connectPlayer(connection: PlayerConnection): Promise<void> {
    const { uid } = connection;
    const { connectionId, battleId, challengers } = await this.changeLobby((lobby) => lobby.connectPlayer(uid));
    this.broadcastMessage({ type: 'connected', uid, connectionId });
    this.connections.set(uid, { connection, connectionId });
    connection.send({ type: 'ready', battleId });
    for (const challenger of challengers) connection.send({ type: 'challenged', challenger });
    if (battleId) this.sendToMatch(uid, connectionId, { type: 'reconnect' });
  }

  async disconnectPlayer(connection: PlayerConnection, silentForMs: number): Promise<void> {
    const connectionId = this.findConnectionId(connection);
    if (connectionId === undefined) return;
    this.connections.delete(connection.uid);
    // The lobby goes first, so that a match made for this player in the meantime learns of the drop too.
    await this.changeLobby((lobby) => lobby.disconnectPlayer(connection.uid, connectionId)).finally(() =>
      this.sendToMatch(connection.uid, connectionId, { type: 'disconnect', silentForMs }),
    );
  }

  async handleMessage(connection: PlayerConnection, message: ClientMessage): Promise<void> {
    const { uid } = connection;
    const connectionId = this.findConnectionId(connection);
    if (connectionId === undefined) return;
    switch (message.type) {
      case 'answer':
        return this.sendToMatch(uid, connectionId, message);
      case 'queue':
        return this.changeLobby((lobby) => lobby.joinQueue(uid, message.lang));
      case 'challenge':
        return this.changeLobby((lobby) => lobby.sendChallenge(uid, message.uid, message.lang));
      case 'accept':
        return this.changeLobby((lobby) => lobby.acceptChallenge(uid, message.uid, message.lang));
      case 'decline':
        return this.changeLobby((lobby) => lobby.declineChallenge(uid, message.uid));
      case 'cancel':
      case 'leave':
        await this.changeLobby((lobby) => lobby.cancelSearch(uid));
        if (message.type === 'leave') this.sendToMatch(uid, connectionId, message);
        return;
      case 'getResult':
        return connection.send(createResultMessage(await findBattle(this.context.database, message.battleId), uid));
      case 'ping':
        return connection.send({ type: 'pong' });
    }
  }

  /** Undefined for a connection that has been replaced or dropped. */
  private findConnectionId(connection: PlayerConnection): number | undefined {
    const current = this.connections.get(connection.uid);
    return current?.connection === connection ? current.connectionId : undefined;
  }

  private sendToPlayer(uid: string, message: ServerMessage): void {
    const local = this.connections.get(uid);
    if (local) local.connection.send(message);
    else this.channel?.publish({ type: 'toPlayer', uid, message });
  }

  private sendToMatch(uid: string, connectionId: number, action: PlayerAction): void {
    if (this.host.hasPlayer(uid)) this.host.applyAction(uid, connectionId, action);
    else this.channel?.publish({ type: 'toMatch', uid, connectionId, action });
  }

  private broadcastMessage(message: ChannelMessage): void {
    this.handleChannelMessage(message);
    this.channel?.publish(message);
  }

  private handleChannelMessage(message: ChannelMessage): void {
    const local = this.connections.get(message.uid);
    switch (message.type) {
      case 'toPlayer':
        return local?.connection.send(message.message);
      case 'toMatch':
        return this.host.applyAction(message.uid, message.connectionId, message.action);
      case 'aborted':
        this.host.dropMatches([message.uid]);
        return local?.connection.send({ type: 'aborted' });
      case 'connected':
        if (!local || local.connectionId > message.connectionId) return;
        this.connections.delete(message.uid);
        return local.connection.close('replaced');
    }
  }

  private changeLobby<Result>(task: (lobby: LobbyTransaction) => Promise<Result>): Promise<Result> {
    return this.enqueueLobbyTask(async () => {
      const { channel } = this;
      if (!channel) throw new Error('The server channel is not open');
      const { lobby, result } = await withLobbyLock(this.context.database, async (transaction) => {
        const lobbyTransaction = new LobbyTransaction(transaction, this.context, channel.serverId);
        return { lobby: lobbyTransaction, result: await task(lobbyTransaction) };
      });
      if (this.channel !== channel) throw new Error('The server channel closed during a lobby change');
      for (const { uid, message } of lobby.messages) this.sendToPlayer(uid, message);
      for (const match of lobby.matches) this.host.startMatch(match);
      return result;
    });
  }

  private async joinChannel(): Promise<void> {
    this.channel = await openServerChannel<ChannelMessage>(
      this.context.settings.DATABASE_URL,
      (message) => this.handleChannelMessage(message),
      (error) => {
        this.context.logger.warn({ err: error }, 'server channel lost');
        this.dropAllPlayers();
      },
    );
  }

  /** Without its channel this server counts as dead, so it must behave as if it had restarted. */
  private dropAllPlayers(): void {
    this.channel = undefined;
    this.host.dropMatches();
    for (const { connection } of this.connections.values()) connection.close('unavailable');
    this.connections.clear();
  }

  private async runMaintenance(): Promise<void> {
    try {
      if (!this.channel) await this.joinChannel();
      for (const uid of await this.changeLobby((lobby) => lobby.removeDeadServers()))
        this.broadcastMessage({ type: 'aborted', uid });
      if (this.connections.size > 0) await this.changeLobby((lobby) => lobby.processQueue());
    } catch (error) {
      this.context.logger.warn({ err: error }, 'battle maintenance failed');
    }
  }
}
