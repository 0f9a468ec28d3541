import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Section } from '../../components/common/Section';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { DepartmentDataSection } from '../privacy/components/DepartmentDataSection';

const SECTIONS = [
  {
    name: 'organization',
    links: [
      { name: 'department', icon: 'tune-variant', route: 'DepartmentSettings' },
      { name: 'stations', icon: 'fire-station', route: 'Stations' },
      { name: 'ranks', icon: 'chevron-triple-up', route: 'Ranks' },
      { name: 'skills', icon: 'star-circle-outline', route: 'Skills' },
      { name: 'pay', icon: 'clock-check-outline', route: 'PaySettings' },
      { name: 'imports', icon: 'table-arrow-up', route: 'Imports' },
    ],
  },
  {
    name: 'templates',
    links: [
      { name: 'shiftTemplates', icon: 'clock-edit-outline', route: 'ShiftTemplates' },
      { name: 'rotations', icon: 'calendar-sync-outline', route: 'Rotations' },
      { name: 'checklists', icon: 'format-list-checks', route: 'Checklists' },
      { name: 'streetMap', icon: 'map-outline', route: 'StreetMap' },
    ],
  },
] as const;

export default function AdministrationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('administration.title')} width="narrow">
      {SECTIONS.map(section => (
        <Section key={section.name} title={t(`administration.sections.${section.name}`)}>
          <CardList>
            {section.links.map(({ name, icon, route }) => (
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
      ))}
      <DepartmentDataSection />
    </Screen>
  );
}
