import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { TextInput } from '../../../components/common/TextInput';
import { Field } from '../../../components/forms/Field';

interface CodeInputProps {
  /** True where there is no camera. */
  isMainAction: boolean;
  isBusy: boolean;
  onSubmit(code: string): void;
}

export function CodeInput({ isMainAction, isBusy, onSubmit }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [submitCount, setSubmitCount] = useState(0);
  const isMissing = submitCount > 0 && code.trim() === '';

  function submitCode(): void {
    setSubmitCount(submitCount + 1);
    if (code.trim() !== '') onSubmit(code.trim());
  }

  return (
    <>
      <Field
        label={t('labels.scan.code')}
        error={isMissing ? t('common.validation.required') : undefined}
      >
        <TextInput
          // Remounting selects the text, so that a keyboard scanner's next code replaces it.
          key={submitCount}
          aria-label={t('labels.scan.code')}
          value={code}
          hasError={isMissing}
          autoFocus={isMainAction}
          selectTextOnFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setCode}
          onSubmitEditing={submitCode}
        />
      </Field>
      <Button
        variant={isMainAction ? 'filled' : 'outlined'}
        size="large"
        label={t('common.search')}
        isBusy={isBusy}
        onPress={submitCode}
      />
    </>
  );
}
