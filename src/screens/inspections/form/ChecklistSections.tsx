import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { TOUCH_TARGET } from '../../../constants/dimensions';
import type { InspectionTarget } from '../targetDefinition';
import { AnswerField } from './AnswerField';
import { isUnanswered, type Answer } from './answers';

interface ChecklistSectionsProps {
  answers: Answer[];
  target: InspectionTarget;
  registerItem(index: number, view: View | null): void;
  onPassSection(section: string): void;
}

export function ChecklistSections({
  answers,
  target,
  registerItem,
  onPassSection,
}: ChecklistSectionsProps): ReactNode {
  const { t } = useTranslation();
  const sections = [...new Set(answers.map(answer => answer.section))];
  return sections.map(section => (
    <View key={section} style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {section}
        </Text>
        {answers.some(answer => answer.section === section && isUnanswered(answer)) && (
          <Button
            variant="text"
            size="large"
            icon="check-all"
            label={t('inspections.form.passAll')}
            accessibilityLabel={`${t('inspections.form.passAll')}, ${section}`}
            style={styles.passButton}
            onPress={() => onPassSection(section)}
          />
        )}
      </View>
      <CardList>
        {answers.map(
          (answer, index) =>
            answer.section === section && (
              <AnswerField
                key={index}
                ref={view => registerItem(index, view)}
                name={`answers.${index}`}
                target={target}
              />
            ),
        )}
      </CardList>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { marginTop: -8 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET.field },
  title: { flex: 1, paddingHorizontal: 2 },
  passButton: { maxWidth: '60%', paddingHorizontal: 6 },
});
