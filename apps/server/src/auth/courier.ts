import type {CodeDelivery, Locale} from '@wellness/core';
import nodemailer from 'nodemailer';
import {HttpError} from '../http/errors';
import type {Print} from '../log';
import {codeMail} from './codeMail';

/** Carries a sign-in code to its owner. */
export interface Courier extends CodeDelivery {
  deliver(email: string, code: string, locale: Locale): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function terminalCourier(print: Print): Courier {
  return {
    delivery: 'terminal',
    deliver: (email, code) =>
      Promise.resolve(print(`Sign-in code for ${email}: ${code}`)),
  };
}

function defaultSender(smtpUrl: string): string {
  const {username, hostname} = new URL(smtpUrl);
  const login = decodeURIComponent(username);
  return `Rifq <${login.includes('@') ? login : `no-reply@${hostname}`}>`;
}

/** A lasting refusal of the recipient. One of policy (5.7.x, relaying) is the operator's to mend. */
function refusesAddress(error: unknown): boolean {
  const {command, response = ''} = error as Record<string, string | undefined>;
  return (
    command === 'RCPT TO' &&
    /^(501|55[0-36])/.test(response) &&
    !/^\d+[ -]5\.7\.|\brelay(ing)? (not|access|denied)/i.test(response)
  );
}

export function smtpCourier(url: string, from = defaultSender(url)): Courier {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    async deliver(address, code, locale) {
      try {
        await transport.sendMail({
          from,
          to: {name: '', address},
          textEncoding: 'quoted-printable',
          ...codeMail(code, locale),
        });
      } catch (cause) {
        if (refusesAddress(cause)) {
          throw new HttpError(
            422,
            'email_refused',
            'Mail cannot be delivered to this address. Check it, or use another.',
          );
        }
        throw new HttpError(
          503,
          'mail_unavailable',
          'The mail server did not take the message. Try again shortly.',
          {cause},
        );
      }
    },
  };
}
