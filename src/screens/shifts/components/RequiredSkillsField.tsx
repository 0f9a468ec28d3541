import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { SelectSheet } from '../../../components/common/SelectSheet';
import { Text } from '../../../components/common/Text';
import { useSkillOptions } from '../../../hooks/skills';
import { useFormField } from '../../../hooks/useFormField';
import type { RequiredSkill } from '../../../services/shifts';
import { countSlots } from '../shiftAppearance';
import { MAX_SLOTS_PER_SKILL } from '../shiftForm';
import { useSlotNameLookup } from '../useSlotNameLookup';

function SkillCountRow({
  skill,
  count,
  onChange,
}: RequiredSkill & { onChange(count: number): void }): ReactNode {
  const { t } = useTranslation();
  const name = useSlotNameLookup()(skill);
  return (
    <ListRow
      title={name}
      control={
        <>
          <IconButton
            icon={count === 1 ? 'trash-can-outline' : 'minus-circle-outline'}
            label={t('shifts.fields.removeSlot', { skill: name })}
            onPress={() => onChange(count - 1)}
          />
          <Text aria-live="polite" variant="heading" style={styles.count}>
            {count}
          </Text>
          <IconButton
            icon="plus-circle-outline"
            label={t('shifts.fields.addSlot', { skill: name })}
            disabled={count >= MAX_SLOTS_PER_SKILL}
            onPress={() => onChange(count + 1)}
          />
        </>
      }
    />
  );
}

export function RequiredSkillsField(): ReactNode {
  const { t } = useTranslation();
  const { value: rows, error, setValue } = useFormField<RequiredSkill[]>('requiredSkills');
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [...useSkillOptions(), { value: '', label: t('shifts.anySkill') }];

  function setCount(skill: string | null, count: number): void {
    const updatedRows = rows.map(row => (row.skill === skill ? { skill, count } : row));
    setValue(updatedRows.filter(row => row.count > 0));
  }

  return (
    <Section
      title={t('shifts.fields.slots')}
      detail={t('shifts.slotCount', { count: countSlots(rows) })}
    >
      <CardList>
        {rows.map(row => (
          <SkillCountRow
            key={row.skill ?? ''}
            {...row}
            onChange={count => setCount(row.skill, count)}
          />
        ))}
        <ListRow
          leading={<IconTile icon="plus" />}
          title={t('shifts.fields.addSkill')}
          onPress={() => setIsChoosing(true)}
        />
      </CardList>
      {error !== undefined && <Notice tone="error" message={error} />}
      {isChoosing && (
        <SelectSheet
          title={t('shifts.fields.addSkill')}
          options={options.filter(({ value }) => rows.every(row => (row.skill ?? '') !== value))}
          onSelect={value => setValue([...rows, { skill: value || null, count: 1 }])}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 24, textAlign: 'center' },
});
