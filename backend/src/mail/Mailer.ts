import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

/** Per SMTP step. An admin must learn of a failure before the app's request times out at 15 s. */
const SMTP_TIMEOUT_MS = 6_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}

/** Returns whether the mail server accepted `message`. A failure is logged, not thrown. */
export async function deliverMail(
  { mailer, logger }: { mailer?: Mailer; logger: FastifyBaseLogger },
  message: MailMessage,
): Promise<boolean> {
  if (!mailer) {
    logger.warn('A mail was not sent because SMTP_URL is not set');
    return false;
  }
  try {
    await mailer.sendMail(message);
    return true;
  } catch (error) {
    logger.error({ err: error }, 'A mail was not sent');
    return false;
  }
}
