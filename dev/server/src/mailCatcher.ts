import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  from: string;
  to: string;
  subject: string;
  link: string;
  code: string;
}

export interface MailCatcher {
  smtpUrl: string;
  mails: CaughtMail[];
  stop: () => Promise<void>;
}

async function parseMail(message: Buffer): Promise<CaughtMail> {
  const { from, to, subject = '', text = '' } = await PostalMime.parse(message);
  return {
    from: from?.address ?? '',
    to: to?.[0]?.address ?? '',
    subject,
    link: /^http\S+/m.exec(text)?.[0] ?? '',
    code: /^\d+$/m.exec(text)?.[0] ?? '',
  };
}

/** An SMTP server on loopback that delivers nothing. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(parseMail)
        .then((mail) => {
          mails.push(mail);
          onMail?.(mail);
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
