import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

async function startSmtpListener(port, messages) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    async onData(stream, session, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      messages.push({ to: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', error => console.warn(`SMTP server: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** A local SMTP server that keeps what it receives. */
export async function startMailServer() {
  const messages = [];
  let listener = await startSmtpListener(0, messages);

  async function suspendFor(durationMs) {
    await listener.stop();
    await sleep(durationMs);
    listener = await startSmtpListener(listener.port, messages);
  }

  /** Waits for a message, and removes it from the mailbox. */
  async function takeMessage(to, subjectPattern) {
    const findIndex = () =>
      messages.findIndex(message => message.to === to && subjectPattern.test(message.subject));
    await expect.poll(findIndex, { intervals: [20] }).not.toBe(-1);
    return messages.splice(findIndex(), 1)[0];
  }

  return {
    url: `smtp://127.0.0.1:${listener.port}`,
    takeMessage,
    takeSignInCode: async email => (await takeMessage(email, /^\d{6}/)).subject.slice(0, 6),
    suspendFor,
    stop: () => listener.stop(),
  };
}
