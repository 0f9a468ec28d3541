import { i18n } from '../i18n';
import { formatNumber } from './numberFormat';

/** `340 ko`, `2,4 Mo` */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000
    ? i18n.t('media.kilobytes', { size: kilobytes })
    : i18n.t('media.megabytes', { size: formatNumber(Math.round(kilobytes / 102.4) / 10) });
}
