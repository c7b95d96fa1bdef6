import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { SIGN_IN_CODE_LENGTH } from '../protocol/limits';

const CODE_PATTERN = new RegExp(`code is (\\d{${SIGN_IN_CODE_LENGTH}})`);

export interface SignInCodeMessage {
  recipient: string;
  code: string;
}

interface SmtpListenerOptions {
  /** 0 selects a free port. */
  port: number;
  onSignInCode: (message: SignInCodeMessage) => void;
}

export interface SmtpListener {
  /** The server's SMTP_URL. */
  url: string;
  close(): Promise<void>;
}

/** Accepts mail on loopback and delivers none of it. */
export async function startSmtpListener({
  port,
  onSignInCode,
}: SmtpListenerOptions): Promise<SmtpListener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      text(stream).then(message => {
        const code = CODE_PATTERN.exec(message)?.[1];
        if (code !== undefined) {
          for (const { address } of session.envelope.rcptTo) {
            onSignInCode({ recipient: address, code });
          }
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error: Error) =>
    console.error(`SMTP listener: ${error.message}`),
  );

  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
