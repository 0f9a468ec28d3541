import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Section } from '../../components/common/Section';
import { TwoColumns } from '../../components/common/TwoColumns';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { DepartmentDataSection } from '../privacy/components/DepartmentDataSection';

const LINKS_BY_SECTION = {
  organization: [
    { name: 'department', icon: 'tune-variant', route: 'DepartmentSettings' },
    { name: 'stations', icon: 'fire-station', route: 'Stations' },
    { name: 'ranks', icon: 'chevron-triple-up', route: 'Ranks' },
    { name: 'skills', icon: 'star-circle-outline', route: 'Skills' },
    { name: 'pay', icon: 'clock-check-outline', route: 'PaySettings' },
    { name: 'imports', icon: 'table-arrow-up', route: 'Imports' },
  ],
  templates: [
    { name: 'shiftTemplates', icon: 'clock-edit-outline', route: 'ShiftTemplates' },
    { name: 'rotations', icon: 'calendar-sync-outline', route: 'Rotations' },
    { name: 'checklists', icon: 'format-list-checks', route: 'Checklists' },
    { name: 'streetMap', icon: 'map-outline', route: 'StreetMap' },
  ],
} as const;

function LinkSection({ section }: { section: keyof typeof LINKS_BY_SECTION }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t(`administration.sections.${section}`)}>
      <CardList>
        {LINKS_BY_SECTION[section].map(({ name, icon, route }) => (
          <DetailRow
            key={name}
            icon={icon}
            value={t(`administration.${name}.title`)}
            label={t(`administration.${name}.description`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </CardList>
    </Section>
  );
}

export default function AdministrationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('administration.title')} canRefresh={false}>
      <TwoColumns
        first={<LinkSection section="organization" />}
        second={
          <>
            <LinkSection section="templates" />
            <DepartmentDataSection />
          </>
        }
      />
    </Screen>
  );
}
