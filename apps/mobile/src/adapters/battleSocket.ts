import { BATTLE_PROTOCOL } from '@rootling/domain';
import type { ServerMessage } from '@rootling/domain/contracts';
import type { BattleSocket, BattleSocketListener } from '../services/interfaces';

export function openBattleSocket(baseUrl: string, sessionToken: string, listener: BattleSocketListener): BattleSocket {
  // A browser cannot set a header here, so every platform sends the token as a subprotocol.
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/battle`, [BATTLE_PROTOCOL, `bearer.${sessionToken}`]);
  socket.onmessage = (event: MessageEvent<string>) => listener.onMessage(JSON.parse(event.data) as ServerMessage);
  socket.onclose = (event) => listener.onClose(event.code);
  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
    },
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
