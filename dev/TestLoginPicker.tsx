import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Avatar } from '../src/components/common/Avatar';
import { CardList } from '../src/components/common/Card';
import { ListRow } from '../src/components/common/ListRow';
import { Section } from '../src/components/common/Section';
import { QueryView } from '../src/components/QueryView';
import type { Role } from '../src/services/members';
import { signIn } from '../src/services/session';
import { getServerUrl } from '../src/store/sessionStore';

interface TestLogin {
  role: Role;
  displayName: string;
  email: string;
}

const LABELS = {
  fr: { title: 'Comptes de test', mailbox: 'Boîte courriel' },
  en: { title: 'Test logins', mailbox: 'Mailbox' },
};

async function listTestLogins(): Promise<TestLogin[]> {
  return (await axios.get<TestLogin[]>(`${getServerUrl()}/dev/logins`)).data;
}

async function signInAs({ role, email }: TestLogin): Promise<void> {
  const { data } = await axios.post<{ code: string }>(`${getServerUrl()}/dev/logins/${role}/code`);
  await signIn(email, data.code);
}

export function TestLoginPicker(): ReactNode {
  const { t, i18n } = useTranslation();
  const labels = i18n.language === 'en' ? LABELS.en : LABELS.fr;
  // The server answers only once it has seeded the demo department.
  const logins = useQuery({
    queryKey: ['testLogins'],
    queryFn: listTestLogins,
    retry: 60,
    retryDelay: 1000,
  });
  const signInMutation = useMutation({ mutationFn: signInAs });

  return (
    <Section
      title={labels.title}
      action={{
        label: labels.mailbox,
        onPress: () => void Linking.openURL(`${getServerUrl()}/dev/mailbox`),
      }}
    >
      <QueryView query={logins}>
        {items => (
          <CardList>
            {items.map(login => (
              <ListRow
                key={login.role}
                leading={<Avatar name={login.displayName} />}
                title={login.displayName}
                subtitle={t(`members.roles.${login.role}`)}
                onPress={() => signInMutation.mutate(login)}
              />
            ))}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
