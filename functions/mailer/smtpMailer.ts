import { SECOND_MS } from '@/domain/limits';

import type { Mailer } from '../dependencies';

const SENDER_NAME = 'Rehearsa';
/** The standard port for implicit TLS, and the alternative that several providers offer. */
const IMPLICIT_TLS_PORTS = [465, 2465];
const STEP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpMailerOptions {
  host: string;
  port: number;
  /** With credentials, nothing is sent until the connection uses TLS. */
  credentials: { username: string; password: string } | null;
  senderAddress: string;
  /** Applies to each step: the DNS lookup, the connection, the greeting and every reply. */
  stepTimeoutMs?: number;
}

export function createSmtpMailer({
  host,
  port,
  credentials,
  senderAddress,
  stepTimeoutMs = STEP_TIMEOUT_MS,
}: SmtpMailerOptions): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      // Only `requestCode` sends mail, so the other functions start without nodemailer.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        // The default greeting in a container is `EHLO [127.0.0.1]`, which some relays refuse.
        name: senderAddress.split('@')[1],
        host,
        port,
        secure: IMPLICIT_TLS_PORTS.includes(port),
        ...(credentials && {
          requireTLS: true,
          auth: { user: credentials.username, pass: credentials.password },
        }),
        dnsTimeout: stepTimeoutMs,
        connectionTimeout: stepTimeoutMs,
        greetingTimeout: stepTimeoutMs,
        socketTimeout: stepTimeoutMs,
      });
      await transport.sendMail({
        from: { name: SENDER_NAME, address: senderAddress },
        // nodemailer would parse a string as a list of recipients.
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
