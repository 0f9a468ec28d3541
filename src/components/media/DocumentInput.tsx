import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../common/Button';
import { DocumentList } from './DocumentList';
import { FileSourceSheet } from './FileSourceSheet';

interface DocumentInputProps {
  value: string[];
  maxCount: number;
  onChange(fileKeys: string[]): void;
}

export function DocumentInput({ value, maxCount, onChange }: DocumentInputProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <DocumentList
        fileKeys={value}
        onRemove={removedKey => onChange(value.filter(key => key !== removedKey))}
      />
      {value.length < maxCount && (
        <Button
          variant="outlined"
          icon="paperclip"
          label={t('media.attachFile')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      )}
      {isPicking && (
        <FileSourceSheet
          title={t('media.attachFile')}
          acceptsPdf
          maxCount={maxCount - value.length}
          onAdd={keys => onChange([...value, ...keys])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
