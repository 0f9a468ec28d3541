import { useState, type ReactNode } from 'react';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export default function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
}
