import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that keeps what it receives. */
export async function startMailServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      messages.push({ to: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Waits for a message, and removes it from the mailbox. */
  async function takeMessage(to, subjectPattern) {
    const findIndex = () =>
      messages.findIndex(message => message.to === to && subjectPattern.test(message.subject));
    await expect.poll(findIndex, { intervals: [20] }).not.toBe(-1);
    return messages.splice(findIndex(), 1)[0];
  }

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    takeMessage,
    takeSignInCode: async email => (await takeMessage(email, /^\d{6}/)).subject.slice(0, 6),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
