import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../platform';
import type { LocalFile } from '../../platform/media';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

/** Save and share. The outcome is shown inline, because a modal covers toasts on phones. */
export function FileActions({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const { saveFile, shareFile, reportError } = getPlatform();
  const [outcome, setOutcome] = useState<'saved' | 'failed'>();

  function showFailure(error: unknown): void {
    reportError(error);
    setOutcome('failed');
  }

  return (
    <>
      {outcome && (
        <Notice
          tone={outcome === 'saved' ? 'success' : 'error'}
          message={t(`media.outcomes.${outcome}`)}
        />
      )}
      <Row>
        <Button
          variant="outlined"
          icon="download-outline"
          label={t(shareFile ? 'common.save' : 'media.download')}
          onPress={() =>
            saveFile(file).then(isSaved => setOutcome(isSaved ? 'saved' : undefined), showFailure)
          }
        />
        {shareFile && (
          <Button
            variant="outlined"
            icon="share-variant-outline"
            label={t('media.share')}
            onPress={() => shareFile(file).then(() => setOutcome(undefined), showFailure)}
          />
        )}
      </Row>
    </>
  );
}
