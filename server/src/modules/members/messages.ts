import type { Language } from '../../db/schema.generated.ts';
import type { MailMessage } from '../../mail/mailer.ts';

interface Invitation {
  inviterName: string;
  departmentName: string;
  publicUrl: string;
}

export function composeInvitationMail(
  language: Language,
  { inviterName, departmentName, publicUrl }: Invitation,
): Omit<MailMessage, 'to'> {
  return {
    fr: {
      subject: `${departmentName} vous invite sur Tocsin`,
      text: `${inviterName} vous invite à rejoindre ${departmentName} sur Tocsin, pour consulter votre horaire, donner vos disponibilités et recevoir les offres de remplacement.\n\nConnectez-vous avec cette adresse courriel : ${publicUrl}\n\nAucun mot de passe n’est requis. Dans l’application mobile, entrez ce lien comme adresse du serveur.`,
    },
    en: {
      subject: `${departmentName} invites you to Tocsin`,
      text: `${inviterName} invites you to join ${departmentName} on Tocsin, to see your schedule, enter your availability and receive replacement offers.\n\nSign in with this email address: ${publicUrl}\n\nNo password is needed. In the mobile app, enter this link as the server address.`,
    },
  }[language];
}
