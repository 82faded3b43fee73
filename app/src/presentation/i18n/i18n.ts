import { LANGUAGES, type Language, type Localized } from '@kwian/core/language';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { texts } from './texts';

export interface TextTree {
  readonly [key: string]: Localized | TextTree;
}

type InEnglish<Tree> = Tree extends Localized
  ? Tree['en']
  : { [Key in keyof Tree]: InEnglish<Tree[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InEnglish<typeof texts> };
  }
}

export const isLocalized = (node: Localized | TextTree): node is Localized =>
  typeof node.en === 'string';

const inLanguage = (tree: TextTree, language: Language): object =>
  Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      isLocalized(node) ? node[language] : inLanguage(node, language),
    ]),
  );

export const i18n = createInstance();

// Hermes has no plural rules, so i18next asks Thai for `_one` too. Every entry has both languages.
void i18n.use(initReactI18next).init({
  lng: 'th',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      { translation: inLanguage(texts, language) },
    ]),
  ),
});

export const currentLanguage = (): Language =>
  i18n.language === 'en' ? 'en' : 'th';

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The current language, without the cost of `useTranslation`. The caller redraws when it changes. */
export const useLanguage = (): Language =>
  useSyncExternalStore(onLanguageChange, currentLanguage);
