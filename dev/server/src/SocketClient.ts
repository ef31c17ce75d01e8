import { once } from 'node:events';
import type { ClientMessage, ServerMessage, ServerMessageOf } from '@rootling/domain/contracts';
import { WebSocket, type ClientOptions } from 'ws';

const RECEIVE_TIMEOUT_MS = 40_000;

/** A scripted battle client that buffers what it receives. */
export class SocketClient {
  readonly socket: WebSocket;
  readonly closeCode: Promise<number>;
  readonly unreadMessages: ServerMessage[] = [];

  constructor(serverUrl: string, sessionToken: string, options?: ClientOptions) {
    this.socket = new WebSocket(`${serverUrl}/battle`, {
      headers: { Authorization: `Bearer ${sessionToken}` },
      ...options,
    });
    this.socket.on('message', (data: Buffer) => this.unreadMessages.push(JSON.parse(data.toString()) as ServerMessage));
    this.closeCode = new Promise((resolve) => this.socket.on('close', resolve).on('error', () => undefined));
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Takes the oldest unread message of `type`, waiting for one if necessary. */
  async receiveMessage<Type extends ServerMessage['type']>(type: Type): Promise<ServerMessageOf<Type>> {
    const signal = AbortSignal.timeout(RECEIVE_TIMEOUT_MS);
    for (;;) {
      const index = this.unreadMessages.findIndex((message) => message.type === type);
      if (index >= 0) return this.unreadMessages.splice(index, 1)[0] as ServerMessageOf<Type>;
      await once(this.socket, 'message', { signal });
    }
  }
}
