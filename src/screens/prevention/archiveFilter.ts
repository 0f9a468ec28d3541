import { i18n } from '../../i18n';
import type { Option } from '../../utils/options';

export function buildArchiveFilterGroup(): { name: 'archived'; label: string; options: Option[] } {
  return {
    name: 'archived',
    label: i18n.t('prevention.archive.title'),
    options: [{ value: 'true', label: i18n.t('prevention.archive.filter') }],
  };
}
