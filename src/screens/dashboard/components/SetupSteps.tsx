import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useAppNavigation } from '../../../navigation/hooks';
import type { SetupProgress } from '../../../services/dashboard';

const STEPS = [
  { name: 'hasMembers', icon: 'account-plus-outline', route: 'NewMember' },
  { name: 'hasTemplate', icon: 'clock-edit-outline', route: 'NewShiftTemplate' },
  { name: 'hasShift', icon: 'calendar-plus-outline', route: 'NewShift' },
] as const;

export function SetupSteps({ progress }: { progress: SetupProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const doneCount = STEPS.filter(({ name }) => progress[name]).length;

  return (
    <Section
      title={t('dashboard.setup.title')}
      detail={t('dashboard.setup.progress', { doneCount, stepCount: STEPS.length })}
    >
      <CardList>
        {STEPS.map(({ name, icon, route }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={progress[name] ? 'neutral' : 'info'} />}
            title={t(`dashboard.setup.${name}.title`)}
            subtitle={t(`dashboard.setup.${name}.description`)}
            trailing={
              progress[name] && (
                <StatusBadge tone="success" icon="check" label={t('dashboard.setup.done')} />
              )
            }
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </CardList>
    </Section>
  );
}
