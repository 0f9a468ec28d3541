import { i18n } from '../i18n';

/** `lundi, mardi et jeudi` */
export function joinWithAnd(items: string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('availability.format.list', {
    others: items.slice(0, -1).join(', '),
    last: items.at(-1),
  });
}
