import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useFileExport } from '../../../components/media/useFileExport';
import { useToday } from '../../../hooks/useDepartmentTime';

const EXPORT_URLS = { department: '/department/export', own: '/me/export' };
/** An archive holds every photo, so it can take far longer than a report. */
const ARCHIVE_TIMEOUT_MS = 60 * 60_000;

/** A row of a CardList. */
export function DataExportRow({ scope }: { scope: keyof typeof EXPORT_URLS }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { exportFile, exportDialog } = useFileExport();
  const fileName = `${t(`privacy.exports.${scope}.fileName`)}-${today}.zip`;
  return (
    <>
      <ListRow
        leading={<IconTile icon="tray-arrow-down" />}
        title={t(`privacy.exports.${scope}.title`)}
        subtitle={t(`privacy.exports.${scope}.description`)}
        onPress={() =>
          exportFile({ url: EXPORT_URLS[scope], fileName, timeoutMs: ARCHIVE_TIMEOUT_MS })
        }
      />
      {exportDialog}
    </>
  );
}
