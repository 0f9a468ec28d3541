import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { TOUCH_TARGET } from '../../../constants/dimensions';
import { useHasLargeText } from '../../../hooks/useLayoutSize';
import type { Deficiency } from '../../../services/deficiencies';
import { canPassInBulk, passRemainingItems, type Answer } from './answers';

interface ChecklistSectionsProps {
  answers: Answer[];
  openDeficiencies: Deficiency[];
  renderItem(index: number): ReactElement;
  onChange(answers: Answer[]): void;
}

export function ChecklistSections({
  answers,
  openDeficiencies,
  renderItem,
  onChange,
}: ChecklistSectionsProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const sections = [...new Set(answers.map(answer => answer.section))];
  return sections.map(section => (
    <View key={section} style={styles.section}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="bodyStrong"
          style={!hasLargeText && styles.title}
        >
          {section}
        </Text>
        {answers.some(
          answer => answer.section === section && canPassInBulk(answer, openDeficiencies),
        ) && (
          <Button
            variant="text"
            size="large"
            icon="check-all"
            label={t('inspections.form.passAll')}
            accessibilityLabel={`${t('inspections.form.passAll')}, ${section}`}
            style={!hasLargeText && styles.passButton}
            onPress={() => onChange(passRemainingItems(answers, section, openDeficiencies))}
          />
        )}
      </View>
      <CardList>
        {answers.map((answer, index) => answer.section === section && renderItem(index))}
      </CardList>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { marginTop: -8 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET.field },
  stackedHeader: { paddingVertical: 8 },
  title: { flex: 1, paddingHorizontal: 2 },
  passButton: { maxWidth: '60%', paddingHorizontal: 6 },
});
