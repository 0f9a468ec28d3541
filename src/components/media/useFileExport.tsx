import { useRef, useState, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import { waitForModalDismissal } from '../../platform/modalDismissal';
import { downloadExport, type ExportRequest } from '../../services/media/exports';
import { showToast } from '../../services/toast';
import { ExportDialog, isPreviewable, type ExportState } from './ExportDialog';

interface FileExport {
  exportFile(request: ExportRequest): void;
  /** Render it anywhere in the screen. */
  exportDialog: ReactNode;
}

/** Downloads a file that the server generates. Phones then preview, save or share it. */
export function useFileExport(): FileExport {
  const [current, setCurrent] = useState<{ request: ExportRequest; state: ExportState }>();
  const latestAttemptId = useRef(0);

  function closeDialog(): void {
    latestAttemptId.current += 1;
    setCurrent(undefined);
  }

  async function runExport(request: ExportRequest): Promise<void> {
    const { saveFile, shareFile } = getPlatform();
    const attemptId = ++latestAttemptId.current;
    const isDismissed = (): boolean => attemptId !== latestAttemptId.current;
    const showState = (state: ExportState): void => {
      if (!isDismissed()) setCurrent({ request, state });
    };

    showState({ status: 'preparing' });
    try {
      const file = await downloadExport(request, ({ loaded, total = 0 }) =>
        showState({ status: 'downloading', loaded, total }),
      );
      if (isDismissed()) return;
      if (shareFile && isPreviewable(file)) {
        // The viewer replaces the progress sheet.
        setCurrent(undefined);
        await waitForModalDismissal('sheet');
      }
      if (shareFile) return showState({ status: 'ready', file });
      await saveFile(file);
      closeDialog();
      showToast({ message: i18n.t('media.export.downloaded', { name: file.name }) });
    } catch (error) {
      showState({ status: 'failed', error });
    }
  }

  return {
    exportFile: request => void runExport(request),
    exportDialog: current && (
      <ExportDialog
        fileName={current.request.fileName}
        state={current.state}
        onRetry={() => void runExport(current.request)}
        onClose={closeDialog}
      />
    ),
  };
}
