import type { Language } from '../i18n';
import type { Option } from '../utils/options';

/** Each language is named in itself, so these labels are not translated. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];
