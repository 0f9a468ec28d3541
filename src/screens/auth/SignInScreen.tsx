import { useState, type ReactNode } from 'react';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export default function SignInScreen(): ReactNode {
  const [email, setEmail] = useState<string>();
  return email ? (
    <CodeStep email={email} onBack={() => setEmail(undefined)} />
  ) : (
    <EmailStep onCodeSent={setEmail} />
  );
}
