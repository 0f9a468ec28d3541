import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export type Language = 'fr' | 'en';
export type MessageKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  resources: { fr: { translation: fr }, en: { translation: en } },
  initAsync: false,
  // React escapes rendered text.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'fr';
}
