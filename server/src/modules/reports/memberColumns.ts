import type { Column } from '../../tables/table.ts';
import type { Translate } from './request.ts';

export function listMemberColumns(translate: Translate): Column[] {
  return [
    { key: 'displayName', type: 'text', label: translate('Membre', 'Member') },
    { key: 'rank', type: 'text', label: translate('Grade', 'Rank') },
  ];
}
