import { useIsFocused, useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { EmptyState } from '../../components/EmptyState';
import { useLabelLookup } from '../../hooks/labels';
import { Screen } from '../../layout/Screen';
import { getPlatform } from '../../platform';
import { getErrorMessage } from '../../services/errorMessage';
import { MAX_CODE_LENGTH, parseLabelPath } from '../../utils/labelCode';
import { CameraPanel } from './components/CameraPanel';
import { CodeInput } from './components/CodeInput';
import { MatchSheet } from './components/MatchSheet';

export default function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const isFocused = useIsFocused();
  const lookup = useLabelLookup();
  const { scanner } = getPlatform();
  const matches = lookup.data ?? [];
  const isChoosing = matches.length > 1;

  function openCode(code: string): void {
    if (lookup.isPending || isChoosing) return;
    lookup.reset();
    const labelPath = parseLabelPath(code);
    if (labelPath) return linkTo(labelPath);
    lookup.mutate(code.slice(0, MAX_CODE_LENGTH), {
      onSuccess: ([match, ...otherMatches]) => {
        if (match && otherMatches.length === 0) linkTo(match.path);
      },
    });
  }

  const codeEntry = (
    <>
      {lookup.isError && <Notice tone="error" message={getErrorMessage(lookup.error)} />}
      {lookup.isSuccess && matches.length === 0 && (
        <Notice
          tone="warning"
          message={t('labels.scan.noMatch', { code: lookup.variables })}
          detail={t('labels.scan.noMatchHint')}
        />
      )}
      {/* Remounting on return clears and focuses the field for the next keyboard scan. */}
      {isFocused && (
        <CodeInput isMainAction={!scanner} isBusy={lookup.isPending} onSubmit={openCode} />
      )}
    </>
  );
  return (
    <Screen
      title={t('labels.scan.title')}
      width="narrow"
      canRefresh={false}
      footer={scanner && codeEntry}
    >
      {scanner ? (
        <CameraPanel scanner={scanner} onCode={openCode} />
      ) : (
        <>
          <EmptyState
            icon="barcode-scan"
            title={t('labels.scan.keyboardTitle')}
            message={t('labels.scan.keyboardHint')}
          />
          {codeEntry}
        </>
      )}
      {isChoosing && <MatchSheet matches={matches} onSelect={linkTo} onClose={lookup.reset} />}
    </Screen>
  );
}
