import { ApiError, REPLACED_CLOSE_CODE } from '@rootling/domain';
import { clientMessageSchema, formatIssues, type ClientMessage } from '@rootling/domain/contracts';
import type { WebSocket } from 'ws';
import type { BattleService, PlayerConnection } from '../services/battles/BattleService';
import type { ServerContext } from '../services/context';
import { authenticateSession } from '../services/signIn';

const HEARTBEAT_INTERVAL_MS = 2500;
const MAX_MISSED_HEARTBEATS = 2;
const MAX_MESSAGES_PER_HEARTBEAT = 20;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Returns the message, or the reason why it is not valid. */
function parseMessage(data: Buffer): ClientMessage | string {
  try {
    const result = clientMessageSchema.safeParse(JSON.parse(data.toString()));
    return result.success ? result.data : formatIssues(result.error);
  } catch {
    return 'The message is not valid JSON';
  }
}

/** Connects one socket to the battle service, and guards it against silence, floods and malformed messages. */
export function servePlayerSocket(
  socket: WebSocket,
  { uid, sessionToken }: { uid: string; sessionToken: string },
  battles: BattleService,
  context: ServerContext,
): void {
  let isInMatch = false;
  const connection: PlayerConnection = {
    uid,
    send(message) {
      if (message.type === 'matched' || message.type === 'result' || message.type === 'aborted')
        isInMatch = message.type === 'matched';
      socket.send(JSON.stringify(message));
    },
    close: (reason) => (reason === 'replaced' ? socket.close(REPLACED_CLOSE_CODE) : socket.terminate()),
  };

  /** The socket's events are handled one after another, in arrival order. */
  let lastTask = battles.connectPlayer(connection).catch(() => socket.terminate());
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === 'unauthorized')
        return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'session ended');
      context.logger.warn({ err: error }, 'handling a battle message failed');
      connection.send({ type: 'error', code: 'internal', message: 'Internal server error' });
    });
  }

  async function handleMessage(data: Buffer): Promise<void> {
    const message = parseMessage(data);
    if (typeof message === 'string') return connection.send({ type: 'error', code: 'invalid_message', message });
    if (message.type === 'answer' && !isInMatch)
      return connection.send({ type: 'error', code: 'out_of_turn', message: 'The account is not in a match' });
    // A socket can outlive its session, so starting a match checks the session again.
    if (message.type === 'queue' || message.type === 'challenge' || message.type === 'accept')
      await authenticateSession(context, sessionToken);
    await battles.handleMessage(connection, message);
  }

  let missedHeartbeatCount = 0;
  let messageCount = 0;
  const heartbeatTimer = setInterval(() => {
    messageCount = 0;
    if (missedHeartbeatCount++ >= MAX_MISSED_HEARTBEATS) socket.terminate();
    else socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => (missedHeartbeatCount = 0));
  socket.on('message', (data: Buffer) => {
    if (++messageCount > MAX_MESSAGES_PER_HEARTBEAT) socket.close(POLICY_VIOLATION_CLOSE_CODE, 'too many messages');
    else enqueueTask(() => handleMessage(data));
  });
  // ws closes the socket itself after a protocol error, such as an oversized message.
  socket.on('error', (error) => context.logger.debug({ err: error }, 'battle socket error'));
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    // The latest ping may simply not have been answered yet.
    const silentForMs = Math.max(0, missedHeartbeatCount - 1) * HEARTBEAT_INTERVAL_MS;
    enqueueTask(() => battles.disconnectPlayer(connection, silentForMs));
  });
}
