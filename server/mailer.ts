import { createTransport } from 'nodemailer';
import { RequestError } from '../protocol/errors';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../protocol/limits';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  /** Rejects with a RequestError: 400 for a refused recipient, otherwise 503. */
  sendCode(recipient: string, code: string): Promise<void>;
}

interface SmtpError {
  command?: string;
  responseCode?: number;
}

function rethrowSmtpError(error: SmtpError): never {
  const { command, responseCode } = error;
  // RFC 5321: 550 is "mailbox unavailable" and 553 is "mailbox name not allowed".
  const isRecipientRefused =
    command === 'RCPT TO' && (responseCode === 550 || responseCode === 553);
  throw new RequestError(
    isRecipientRefused
      ? {
          code: 'invalid_request',
          message: 'email: refused by the SMTP server',
        }
      : { code: 'unavailable', message: 'the SMTP server is unavailable' },
    { cause: error },
  );
}

export function createMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(recipient, code) {
      await transport
        .sendMail({
          from: sender,
          to: recipient,
          subject: 'Your Dotleaf sign-in code',
          text: [
            `Your Dotleaf sign-in code is ${code}.`,
            `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
            "If you didn't ask for it, you can ignore this e-mail.",
          ].join('\n\n'),
        })
        .catch(rethrowSmtpError);
    },
  };
}
