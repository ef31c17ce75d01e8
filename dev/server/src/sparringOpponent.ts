import { randomInt } from 'node:crypto';
import type { ClientMessage, ServerMessage } from '@rootling/domain/contracts';
import { WebSocket } from 'ws';
import type { DevServer } from './startDevServer';
import type { TestLearner } from './testLearners';

/** Long enough for two people at two windows to find each other first. */
const QUEUE_JOIN_DELAY_MS = 4000;

/** Plays as `learner` through the public socket: it accepts challenges, joins a waiting player in the queue, and guesses. */
export function startSparringOpponent({ port, context }: DevServer, learner: TestLearner): void {
  const socket = new WebSocket(`ws://localhost:${port}/battle`, {
    headers: { Authorization: `Bearer ${learner.sessionToken}` },
  });
  const sendMessage = (message: ClientMessage): void => socket.send(JSON.stringify(message));

  async function joinWaitingPlayer(): Promise<void> {
    const waitingPlayer = await context.database
      .selectFrom('battle_presence')
      .select('uid')
      .where('challenged_uid', 'is', null)
      .where('waiting_since', '<', context.getTime() - QUEUE_JOIN_DELAY_MS)
      .executeTakeFirst();
    if (waitingPlayer) sendMessage({ type: waitingPlayer.uid === learner.profile.uid ? 'cancel' : 'queue' });
  }

  const logError = (error: unknown): void => context.logger.warn({ err: error }, 'sparring opponent failed');
  const queueTimer = setInterval(() => void joinWaitingPlayer().catch(logError), 1000);
  socket.on('error', logError);
  socket.on('close', () => clearInterval(queueTimer));
  socket.on('message', (data: Buffer) => {
    const message = JSON.parse(data.toString()) as ServerMessage;
    if (message.type === 'challenged') sendMessage({ type: 'accept', uid: message.challenger.uid });
    if (message.type === 'round')
      setTimeout(
        () => sendMessage({ type: 'answer', round: message.round, choice: randomInt(message.options.length) }),
        randomInt(1000, 4000),
      ).unref();
  });
}
