import type { auth as french } from '../fr/auth';

export const auth: typeof french = {
  title: 'Sign in',
  tagline: 'Schedules, replacements and equipment for your fire department.',
  emailIntroduction: 'We will email you a six-digit code. No password to remember.',
  email: 'Email',
  sendCode: 'Send me a code',
  serverUrl: 'Server address',
  serverUrlHint: 'It is in your invitation email.',
  serverUrlInvalid: 'Enter an address such as tocsin.mytown.ca.',
  codeTitle: 'Enter your code',
  codeIntroduction: 'It was sent to {{email}} and is valid for 10 minutes.',
  code: 'Six-digit code',
  codeInvalid: 'The code has six digits.',
  signIn: 'Sign in',
  resendCode: 'Resend the code',
  codeResent: 'A new code was sent',
  changeEmail: 'Change email',
  signOut: 'Sign out',
  errors: { invalid_code: 'This code is incorrect or expired' },
};
