import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import { ApiError, BATTLE_PROTOCOL, ERROR_STATUSES } from '@rootling/domain';
import { WebSocketServer } from 'ws';
import { readBearerToken } from '../middleware/authorizeCaller';
import type { BattleService } from '../services/battles/BattleService';
import type { ServerContext } from '../services/context';
import { authenticateSession } from '../services/signIn';
import { servePlayerSocket } from './servePlayerSocket';

const MAX_MESSAGE_BYTES = 1024;

/** A browser cannot set a header on a WebSocket, so the token may also come as the subprotocol `bearer.<token>`. */
function readSessionToken(request: IncomingMessage): string {
  return (
    readBearerToken(request) || (/bearer\.([\w-]+)/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1] ?? '')
  );
}

/** Accepts signed-in WebSocket handshakes at /battle. */
export function attachBattleSocket(httpServer: Server, battles: BattleService, context: ServerContext): void {
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_MESSAGE_BYTES,
    handleProtocols: (protocols) => (protocols.has(BATTLE_PROTOCOL) ? BATTLE_PROTOCOL : ([...protocols][0] ?? false)),
  });

  async function authorizeHandshake(request: IncomingMessage): Promise<{ uid: string; sessionToken: string }> {
    if (request.url?.split('?')[0] !== '/battle') throw new ApiError('not_found', 'The only WebSocket path is /battle');
    const sessionToken = readSessionToken(request);
    const uid = await authenticateSession(context, sessionToken);
    await context.consumeRateLimit('socketsByUser', uid);
    return { uid, sessionToken };
  }

  httpServer.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    authorizeHandshake(request).then(
      (session) =>
        socketServer.handleUpgrade(request, socket, head, (webSocket) =>
          servePlayerSocket(webSocket, session, battles, context),
        ),
      (error: unknown) => {
        const status =
          ERROR_STATUSES[error instanceof ApiError && error.code !== 'offline' ? error.code : 'unavailable'];
        socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () => socket.destroy());
      },
    );
  });
}
