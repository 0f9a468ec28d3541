import express, { type Router } from 'express';
import type { Dependencies } from '../src/context.ts';
import { issueSignInCode } from '../src/modules/auth/signInCodeService.ts';
import { TEST_LOGINS } from './demo/testLogins.ts';
import type { FakeMailer } from './fakeMailer.ts';

/** The mailbox, and what the app's test-login picker calls. */
export function createDevRouter(dependencies: Dependencies, mailer: FakeMailer): Router {
  const router = express.Router();

  router.get('/mailbox', (_request, response) => {
    const messages = mailer.messages
      .toReversed()
      .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`);
    response
      .type('text')
      .set('Refresh', '3')
      .send(messages.join(`\n\n${'─'.repeat(60)}\n\n`) || 'The mailbox is empty.');
  });

  router.get('/logins', (_request, response) => {
    response.json(Object.values(TEST_LOGINS));
  });

  router.post('/logins/:role/code', async (request, response) => {
    const login = Object.values(TEST_LOGINS).find(({ role }) => role === request.params.role);
    if (login) response.json({ code: await issueSignInCode(dependencies, login.email) });
    else response.sendStatus(404);
  });

  return router;
}
