import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { StatusBadge, type StatusAppearance } from '../../../components/common/StatusBadge';
import { PhotoGallery } from '../../../components/media/PhotoGallery';
import { RESULT_APPEARANCES } from '../../../constants/inspections';
import type { ChecklistAnswer } from '../../../services/inspections';
import { describeAnswer, getAnswerLabel } from '../inspectionText';

function getAnswerAppearance({ ok, severity }: ChecklistAnswer): StatusAppearance {
  if (ok === null) return RESULT_APPEARANCES.none;
  if (ok) return RESULT_APPEARANCES.pass;
  return severity === 'minor' ? RESULT_APPEARANCES.deficiency : RESULT_APPEARANCES.fail;
}

function SavedAnswerRow({ answer }: { answer: ChecklistAnswer }): ReactNode {
  const { item, photoKeys = [] } = answer;
  return (
    <>
      <ListRow
        title={item}
        subtitle={describeAnswer(answer)}
        trailing={<StatusBadge {...getAnswerAppearance(answer)} label={getAnswerLabel(answer)} />}
      />
      {photoKeys.length > 0 && (
        <View style={styles.photos}>
          <PhotoGallery photoKeys={photoKeys} />
        </View>
      )}
    </>
  );
}

export function SavedAnswers({ answers }: { answers: ChecklistAnswer[] }): ReactNode {
  const { t } = useTranslation();
  const sections = [...new Set(answers.map(answer => answer.section))];
  return sections.map((section, sectionIndex) => (
    <Section key={sectionIndex} title={section || t('inspections.fields.checklist')}>
      <CardList>
        {answers.map(
          (answer, index) =>
            answer.section === section && <SavedAnswerRow key={index} answer={answer} />,
        )}
      </CardList>
    </Section>
  ));
}

const styles = StyleSheet.create({
  photos: { paddingHorizontal: 14, paddingBottom: 14 },
});
