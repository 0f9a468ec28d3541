import type { Language } from '../../db/schema.generated.ts';
import type { MailMessage } from '../../mail/mailer.ts';

export function composeSignInCodeMail(language: Language, code: string): Omit<MailMessage, 'to'> {
  return {
    fr: {
      subject: `${code} est votre code de connexion Tocsin`,
      text: `Votre code de connexion : ${code}\n\nIl est valide pendant 10 minutes et ne sert qu’une fois. Si vous ne l’avez pas demandé, ignorez ce courriel.`,
    },
    en: {
      subject: `${code} is your Tocsin sign-in code`,
      text: `Your sign-in code: ${code}\n\nIt is valid for 10 minutes and works once. If you did not ask for it, ignore this email.`,
    },
  }[language];
}
