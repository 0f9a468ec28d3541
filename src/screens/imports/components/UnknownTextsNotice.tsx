import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import type { ImportField, ImportMappingChange } from '../../../services/imports';
import { findReplacement } from '../fieldStatus';
import { SelectRow } from './SelectRow';

interface UnknownTextsNoticeProps {
  field: ImportField;
  /** Each change resends every replacement, so none is accepted until the last one is saved. */
  isBusy: boolean;
  onChange(change: ImportMappingChange): void;
}

/** Lets the member say which option each unrecognized text of `field` stands for. */
export function UnknownTextsNotice({
  field,
  isBusy,
  onChange,
}: UnknownTextsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { key, label, unknownTexts, options = [] } = field;
  if (unknownTexts.length === 0) return null;

  const count = unknownTexts.filter(text => findReplacement(field, text) === undefined).length;
  const closeSheet = (): void => setIsOpen(false);

  function replaceText(text: string, value: string): void {
    const others = field.replacements.filter(replacement => replacement.text !== text);
    onChange({ key, replacements: [...others, { text, value }] });
  }

  return (
    <>
      <Notice
        tone={count > 0 ? 'warning' : 'success'}
        message={
          count > 0
            ? t('imports.unknownTexts.remaining', { label, count })
            : t('imports.unknownTexts.matched', { label })
        }
        action={{
          label: t(count > 0 ? 'imports.unknownTexts.match' : 'common.edit'),
          onPress: () => setIsOpen(true),
        }}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} isBusy={isBusy} onPress={closeSheet} />}
        >
          <Text variant="secondary">{t('imports.unknownTexts.hint')}</Text>
          <CardList>
            {unknownTexts.map(text => (
              <SelectRow
                key={text}
                title={text}
                options={[...options, { value: '', label: t('imports.unknownTexts.ignore') }]}
                value={findReplacement(field, text)}
                disabled={isBusy}
                onSelect={value => replaceText(text, value)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
