import type { Mailer, MailMessage } from '../src/mail/mailer.ts';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
}

export function createFakeMailer(): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    send: message => {
      messages.push(message);
      return Promise.resolve();
    },
  };
}
