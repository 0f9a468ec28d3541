import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/TextField';
import { useFormField } from '../../../hooks/useFormField';
import type { Contact } from '../../../services/buildings';

const MAX_CONTACT_COUNT = 20;

/** Edits the form's `contacts`. */
export function ContactFields(): ReactNode {
  const { t } = useTranslation();
  const { value: contacts, setValue: setContacts } = useFormField<Contact[]>('contacts');
  return (
    <Section title={t('prevention.contacts.title')}>
      {contacts.map((contact, index) => (
        <Card key={index}>
          <TextField
            name={`contacts.${index}.name`}
            label={t('prevention.contacts.name')}
            autoCapitalize="words"
          />
          <TextField
            name={`contacts.${index}.role`}
            label={t('prevention.contacts.role')}
            isOptional
          />
          <TextField
            name={`contacts.${index}.phone`}
            label={t('prevention.contacts.phone')}
            isOptional
            inputMode="tel"
          />
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('prevention.contacts.remove')}
            onPress={() => setContacts(contacts.filter(other => other !== contact))}
          />
        </Card>
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('prevention.contacts.add')}
          onPress={() => setContacts([...contacts, { name: '', role: '', phone: '' }])}
        />
      )}
    </Section>
  );
}
