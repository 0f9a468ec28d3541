import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useAppNavigation } from '../../../navigation/hooks';
import { DataExportRow } from './DataExportRow';

export function DepartmentDataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('privacy.departmentData')}>
      <CardList>
        <ListRow
          leading={<IconTile icon="history" />}
          title={t('privacy.auditLog.title')}
          subtitle={t('privacy.auditLog.description')}
          onPress={() => navigation.navigate('AuditLog')}
        />
        <DataExportRow scope="department" />
      </CardList>
    </Section>
  );
}
