import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/QueryView';
import { useSkills } from '../../hooks/skills';
import { Screen } from '../../layout/Screen';
import type { Skill } from '../../services/skills';
import { ArchivedBadge } from './components/ArchivedBadge';
import { SkillSheet } from './components/SkillSheet';

export default function SkillsScreen(): ReactNode {
  const { t } = useTranslation();
  const skillsQuery = useSkills();
  const [editedSkill, setEditedSkill] = useState<Partial<Skill>>();

  return (
    <Screen
      title={t('administration.skills.title')}
      subtitle={t('administration.skills.description')}
      width="narrow"
      addAction={{ label: t('administration.skills.add'), onPress: () => setEditedSkill({}) }}
    >
      <QueryView query={skillsQuery}>
        {skills => (
          <CardList>
            {skills.map(skill => (
              <ListRow
                key={skill.id}
                leading={<IconTile icon="star-circle-outline" />}
                title={skill.name}
                trailing={skill.archived && <ArchivedBadge />}
                onPress={() => setEditedSkill(skill)}
              />
            ))}
          </CardList>
        )}
      </QueryView>
      {editedSkill && <SkillSheet skill={editedSkill} onClose={() => setEditedSkill(undefined)} />}
    </Screen>
  );
}
