import { createInstance, type BackendModule, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export type Language = 'fr' | 'en';
export type MessageKey = ParseKeys;

/** Keeps English, the only language besides French, out of the browser's first load. */
const englishBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (_language, _namespace, onLoad) => {
    import('./en').then(
      ({ en }) => onLoad(null, en),
      (error: Error) => onLoad(error, null),
    );
  },
};

export const i18n = createInstance();

void i18n
  .use(englishBackend)
  .use(initReactI18next)
  .init({
    lng: 'fr',
    fallbackLng: 'fr',
    resources: { fr: { translation: fr } },
    partialBundledLanguages: true,
    initAsync: false,
    // React escapes rendered text.
    interpolation: { escapeValue: false },
  });

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'fr';
}
