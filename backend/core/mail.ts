import { createTransport } from 'nodemailer';
import { invalidField, unavailable } from './errors.ts';
import type { Settings } from './settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** What local mode prints in place of sending. */
  terminalText: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Together these stay within the app's ten seconds.
const TIMEOUTS = { connectionTimeout: 3000, greetingTimeout: 3000, socketTimeout: 6000 };

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return { send: async ({ terminalText }) => console.log(terminalText) };

  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text });
      } catch (error) {
        const {
          code,
          command,
          responseCode = 0,
        } = error as { code?: string; command?: string; responseCode?: number };
        if (command === 'RCPT TO' && responseCode >= 500) {
          throw invalidField('email', 'email_format', 'The mail server refuses this address.');
        }
        // The server's own words may quote the address, which must stay out of the log.
        throw unavailable('mail server', new Error(`${code} ${responseCode} at ${command}`));
      }
    },
  };
}
