import { sql, type Expression, type RawBuilder } from 'kysely';
import pg from 'pg';

const CHANNEL_NAME = 'rootling_battles';
/** The first key of the advisory lock that each server holds on its id for as long as it lives. */
const SERVER_LOCK_CLASS = 1;

export interface ServerChannel<Message> {
  serverId: number;
  /** Sends `message` to every other server, in call order. */
  publish: (message: Message) => void;
  close: () => Promise<void>;
}

/** PostgreSQL releases a server's lock when its connection ends, so a crash needs no clean-up by the server itself. */
export function isServerDead(serverId: Expression<number>): RawBuilder<boolean> {
  return sql`${serverId} NOT IN (
    SELECT objid::bigint FROM pg_locks
    WHERE locktype = 'advisory' AND classid = ${sql.lit(SERVER_LOCK_CLASS)} AND objsubid = 2
      AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
  )`;
}

/** Joins the servers that share the database. After `onLost`, the others treat this `serverId` as dead. */
export async function openServerChannel<Message>(
  databaseUrl: string,
  onMessage: (message: Message) => void,
  onLost: (error: unknown) => void,
): Promise<ServerChannel<Message>> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000,
  });
  let isOpen = true;

  function close(): Promise<void> {
    isOpen = false;
    return client.end();
  }

  function reportLoss(error: unknown): void {
    if (!isOpen) return;
    void close();
    onLost(error);
  }

  client.on('error', reportLoss);
  try {
    await client.connect();
    const { rows } = await client.query<{ id: number }>(
      "SELECT id, pg_advisory_lock($1, id) FROM CAST(nextval('server_ids') AS integer) AS id",
      [SERVER_LOCK_CLASS],
    );
    const serverId = Number(rows[0]?.id);
    // Short keepalives release the lock within about 10 s when this server's host vanishes without closing the socket.
    await client.query(
      `SET tcp_keepalives_idle = 4; SET tcp_keepalives_interval = 2; SET tcp_keepalives_count = 3; SET synchronous_commit = off; LISTEN ${CHANNEL_NAME}`,
    );
    client.on('notification', ({ payload = '' }) => {
      const { senderId, message } = JSON.parse(payload) as { senderId: number; message: Message };
      if (senderId !== serverId) onMessage(message);
    });

    let lastPublication: Promise<unknown> = Promise.resolve();
    return {
      serverId,
      close,
      publish(message) {
        const payload = JSON.stringify({ senderId: serverId, message });
        lastPublication = lastPublication
          .then(() => client.query('SELECT pg_notify($1, $2)', [CHANNEL_NAME, payload]))
          .catch(reportLoss);
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
