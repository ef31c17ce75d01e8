import { serverMessageSchema, type ClientMessage, type ServerMessage } from '@rootling/domain/contracts';
import type { BattleSocketListener } from '../../src/services/interfaces';

export const BATTLE_ID = '00000000-0000-4000-8000-00000000000b';
export const OPPONENT = { uid: '00000000-0000-4000-8000-00000000000a', handle: 'opponent', rating: 1000 };

export const FIRST_ROUND_SCRIPT: ServerMessage[] = [
  { type: 'matched', battleId: BATTLE_ID, opponent: OPPONENT },
  {
    type: 'round',
    round: 1,
    wordId: 'inspect',
    options: ['to check', 'to sing', 'to swim', 'to sell'],
    endsAt: 5,
    timeLeftMs: 10_000,
  },
];

/** A battle socket whose server side is played by the test. */
export class ScriptedBattleSocket {
  sentMessages: ClientMessage[] = [];
  openCount = 0;
  private listener: BattleSocketListener | undefined;

  openBattleSocket = (_sessionToken: string, listener: BattleSocketListener) => {
    this.openCount++;
    this.listener = listener;
    return {
      send: (message: ClientMessage) => void this.sentMessages.push(message),
      close: () => void (this.listener = undefined),
    };
  };

  emitMessages(...messages: ServerMessage[]) {
    for (const message of messages) this.listener?.onMessage(serverMessageSchema.parse(message));
  }

  emitClose(code = 1006) {
    this.listener?.onClose(code);
  }
}
