import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import type { Contact } from '../../../services/buildings';
import { callPhoneNumber } from '../../../services/contactLinks';
import { joinDetails } from '../../../utils/text';

export function ContactSection({ contacts }: { contacts: Contact[] }): ReactNode {
  const { t } = useTranslation();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('prevention.contacts.title')}>
      <CardList>
        {contacts.map(({ name, role, phone }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="account-outline" />}
            title={name}
            subtitle={joinDetails(role, phone)}
            control={
              phone !== '' && (
                <IconButton
                  icon="phone-outline"
                  label={t('prevention.contacts.call', { name })}
                  onPress={() => callPhoneNumber(phone)}
                />
              )
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
