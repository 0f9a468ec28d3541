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
import type { InspectionTarget } from '../targetDefinition';
import { AnswerButtons } from './AnswerButtons';
import { isUnanswered, type Answer } from './answers';
import { DefectFields } from './DefectFields';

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
  ref: Ref<View>;
}

export function AnswerField({ name, target, ref }: AnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: answer, setValue } = useFormField<Answer>(name);
  const hasNote = answer.note !== '' || answer.photoKeys.length > 0;
  const [isNoteOpen, setIsNoteOpen] = useState(hasNote);
  const isDefect = answer.status === 'defect';
  const showsNote = isDefect || hasNote || isNoteOpen;
  const noteInput = showsNote && (
    <AnswerNoteInput name={name} label={t('inspections.form.itemNote', { item: answer.item })} />
  );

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
      <AnswerButtons answer={answer} onSelect={status => setValue({ ...answer, status })} />
      {answer.unit !== '' && answer.status !== 'not_applicable' && (
        <TextField
          name={`${name}.value`}
          label={t('inspections.form.reading', { unit: answer.unit })}
          {...SIGNED_NUMBER_INPUT_PROPS}
          onChangeText={value =>
            setValue({ ...answer, value, status: isUnanswered(answer) ? 'pass' : answer.status })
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
