import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { ReorderButtons } from '../../../components/common/ReorderButtons';
import { Text } from '../../../components/common/Text';
import { TextField } from '../../../components/forms/TextField';
import { useFormField } from '../../../hooks/useFormField';
import type { Checklist } from '../../../services/checklists';
import { confirmAction } from '../../../store/confirmationStore';
import { ItemsField } from './ItemsField';

type ChecklistSection = Checklist['sections'][number];

export function SectionsField(): ReactNode {
  const { t } = useTranslation();
  const { value: sections, error, setValue } = useFormField<ChecklistSection[]>('sections');

  async function removeSection(section: ChecklistSection, name: string): Promise<void> {
    const isConfirmed =
      section.items.length === 0 ||
      (await confirmAction({
        title: t('inspections.checklists.deleteTitle', { name }),
        message: t('inspections.checklists.deleteSectionMessage'),
        confirmLabel: t('common.delete'),
      }));
    if (isConfirmed) setValue(sections.filter(other => other !== section));
  }

  return (
    <>
      {sections.map((section, index) => {
        const name = t('inspections.checklists.sectionNumber', { number: index + 1 });
        return (
          <Card key={index}>
            <View style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {name}
              </Text>
              <ReorderButtons items={sections} index={index} name={name} onReorder={setValue} />
              <IconButton
                icon="trash-can-outline"
                label={t('inspections.checklists.deleteNamed', { name })}
                disabled={sections.length === 1}
                onPress={() => void removeSection(section, name)}
              />
            </View>
            <TextField
              name={`sections.${index}.title`}
              label={t('inspections.checklists.sectionTitle')}
            />
            <ItemsField name={`sections.${index}.items`} />
          </Card>
        );
      })}
      {error ? <Notice tone="error" message={error} /> : null}
      <Button
        variant="outlined"
        icon="plus"
        label={t('inspections.checklists.addSection')}
        onPress={() => setValue([...sections, { title: '', items: [] }])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginRight: -8 },
  title: { flex: 1 },
});
