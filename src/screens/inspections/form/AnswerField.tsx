import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { SIGNED_NUMBER_INPUT_PROPS, TextField } from '../../../components/forms/TextField';
import { AddPhotoButton } from '../../../components/media/AddPhotoButton';
import { NotesInput } from '../../../components/media/NotesInput';
import { PhotoInput } from '../../../components/media/PhotoInput';
import { useFormField } from '../../../hooks/useFormField';
import type { Deficiency } from '../../../services/deficiencies';
import type { InspectionTarget } from '../targetDefinition';
import { AnswerButtons } from './AnswerButtons';
import { isUnanswered, listItemDeficiencies, type Answer, type AnswerStatus } from './answers';
import { DefectFields } from './DefectFields';
import { KnownDeficiencyNotice } from './KnownDeficiencyNotice';

function AnswerNoteInput({ name, label }: { name: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const note = useFormField<string>(`${name}.note`);
  const photoKeys = useFormField<string[]>(`${name}.photoKeys`);
  const photoProps = { value: photoKeys.value, onChange: photoKeys.setValue };
  return (
    <>
      <NotesInput
        isCompact
        label={label}
        placeholder={t('inspections.form.notePlaceholder')}
        value={note.value}
        onChange={note.setValue}
        trailing={<AddPhotoButton {...photoProps} />}
      />
      {photoKeys.value.length > 0 && <PhotoInput {...photoProps} showsAddTile={false} />}
    </>
  );
}

interface AnswerFieldProps {
  name: string;
  target: InspectionTarget;
  /** The target's open deficiencies, on any item. */
  knownDeficiencies: Deficiency[];
  ref: Ref<View>;
  onChange(changes: Partial<Answer>): void;
}

export function AnswerField({
  name,
  target,
  knownDeficiencies,
  ref,
  onChange,
}: AnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: answer } = useFormField<Answer>(name);
  const deficiencies = listItemDeficiencies(answer, knownDeficiencies);
  const hasNote = answer.note !== '' || answer.photoKeys.length > 0;
  const [isNoteOpen, setIsNoteOpen] = useState(hasNote);
  const isDefect = answer.status === 'defect';
  const showsNote = isDefect || hasNote || isNoteOpen;
  const noteInput = showsNote && (
    <AnswerNoteInput name={name} label={t('inspections.form.itemNote', { item: answer.item })} />
  );

  function selectStatus(status: AnswerStatus): void {
    const inheritsMajor =
      isUnanswered(answer) && deficiencies.some(({ severity }) => severity === 'major');
    onChange({ status, severity: inheritsMajor ? 'major' : answer.severity });
  }

  return (
    <View ref={ref} collapsable={false} style={styles.item}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.label}>
          {answer.item}
        </Text>
        {!showsNote && (
          <View style={styles.noteButton}>
            <IconButton
              icon="comment-plus-outline"
              color="onSurfaceVariant"
              label={t('inspections.form.annotateItem', { item: answer.item })}
              onPress={() => setIsNoteOpen(true)}
            />
          </View>
        )}
      </View>
      {deficiencies.map(deficiency => (
        <KnownDeficiencyNotice key={deficiency.id} deficiency={deficiency} />
      ))}
      <AnswerButtons answer={answer} onSelect={selectStatus} />
      {answer.unit !== '' && answer.status !== 'not_applicable' && (
        <TextField
          name={`${name}.value`}
          label={t('inspections.form.reading', { unit: answer.unit })}
          {...SIGNED_NUMBER_INPUT_PROPS}
          onChangeText={value =>
            onChange({ value, status: isUnanswered(answer) ? 'pass' : answer.status })
          }
        />
      )}
      {isDefect ? <DefectFields name={name} target={target} noteInput={noteInput} /> : noteInput}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 10, padding: 16 },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  noteButton: { marginTop: -16, marginBottom: -11, marginRight: -12 },
});
